from fastapi import APIRouter
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from evenweek.accounts.router import router as accounts_router
from evenweek.admin.router import router as admin_router
from evenweek.auth.router import router as auth_router
from evenweek.catalog.router import router as catalog_router
from evenweek.errors import ErrorResponse
from evenweek.export.router import router as export_router
from evenweek.feedback.router import router as feedback_router
from evenweek.health import router as health_router
from evenweek.ingredients.router import router as ingredients_router
from evenweek.media.router import router as media_router
from evenweek.nutrients.router import router as nutrients_router
from evenweek.passkeys.associations import router as associations_router
from evenweek.passkeys.router import router as passkeys_router
from evenweek.password_resets.router import router as password_resets_router
from evenweek.programs.router import router as programs_router
from evenweek.sync.router import router as sync_router


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


router = APIRouter(generate_unique_id_function=get_operation_id, responses={"4XX": {"model": ErrorResponse}})
router.include_router(accounts_router)
router.include_router(admin_router)
router.include_router(associations_router)
router.include_router(auth_router)
router.include_router(catalog_router)
router.include_router(export_router)
router.include_router(feedback_router)
router.include_router(health_router)
router.include_router(ingredients_router)
router.include_router(media_router)
router.include_router(nutrients_router)
router.include_router(passkeys_router)
router.include_router(password_resets_router)
router.include_router(programs_router)
router.include_router(sync_router)
