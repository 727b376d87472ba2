from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from evenweek.body_limit import BodyLimitMiddleware
from evenweek.database import create_engine, create_session_factory
from evenweek.errors import register_error_handlers
from evenweek.mail import SmtpMailer
from evenweek.nutrients.index import build_word_index
from evenweek.router import router
from evenweek.services import Services
from evenweek.settings import ProductionSettings, Settings
from evenweek.sync.notifications import run_change_relay


def create_app(settings: Settings, services: Services) -> FastAPI:
    @asynccontextmanager
    async def manage_resources(_app: FastAPI) -> AsyncIterator[dict[str, object]]:
        # Reads the bundled food tables now, so that no request waits for them.
        build_word_index()
        engine = create_engine(settings.database_url)
        async with run_change_relay(settings.database_url) as change_relay:
            yield {
                "settings": settings,
                "services": services,
                "session_factory": create_session_factory(engine),
                "change_relay": change_relay,
            }
        await engine.dispose()

    # The interactive documentation pages load scripts from a third party, so they are off.
    app = FastAPI(lifespan=manage_resources, openapi_url=None)
    app.add_middleware(BodyLimitMiddleware)
    register_error_handlers(app)
    app.include_router(router)
    return app


def create_production_app() -> FastAPI:
    settings = ProductionSettings()
    return create_app(settings, Services(mailer=SmtpMailer(settings)))
