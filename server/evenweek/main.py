from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from evenweek.body_limit import BodyLimitMiddleware
from evenweek.database import open_session_factory
from evenweek.errors import register_error_handlers
from evenweek.nutrients.index import build_word_index
from evenweek.request_log import RequestLogMiddleware
from evenweek.router import router
from evenweek.services import Services
from evenweek.settings import Settings
from evenweek.sync.notifications import run_change_relay


def create_app(settings: Settings, services: Services) -> FastAPI:
    @asynccontextmanager
    async def manage_resources(_app: FastAPI) -> AsyncIterator[dict[str, object]]:
        # Reads the bundled food tables now, so that no request waits for them.
        build_word_index()
        async with (
            open_session_factory(settings.database_url) as session_factory,
            run_change_relay(settings.database_url) as change_relay,
        ):
            yield {
                "settings": settings,
                "services": services,
                "session_factory": session_factory,
                "change_relay": change_relay,
            }

    # The interactive documentation pages load scripts from a third party, so they are off.
    app = FastAPI(lifespan=manage_resources, openapi_url=None)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    app.include_router(router)
    return app
