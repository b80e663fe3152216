import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from burjlens import health
from burjlens.accounts import endpoints as accounts
from burjlens.body_limit import BodyLimitMiddleware
from burjlens.config import Settings
from burjlens.database import MAX_REQUEST_SESSION_COUNT, open_engine
from burjlens.entitlements import endpoints as entitlements
from burjlens.errors import ErrorResponse, register_error_handlers
from burjlens.events import endpoints as events
from burjlens.pages import endpoints as pages
from burjlens.provider_limits import ProviderSemaphores
from burjlens.registry_uploads import endpoints as registry_uploads
from burjlens.snapshots import endpoints as snapshots
from burjlens.watchlists import endpoints as watchlists


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    with open_engine(app.state.settings.database_url) as engine:
        app.state.engine = engine
        app.state.session_semaphore = asyncio.Semaphore(MAX_REQUEST_SESSION_COUNT)
        app.state.provider_semaphores = ProviderSemaphores()
        yield


def create_api() -> FastAPI:
    """The routes without settings, which is enough to generate the OpenAPI file."""
    app = FastAPI(
        title="BurjLens API",
        version="1.0.0",
        lifespan=manage_resources,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        docs=None,
    )
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    for module in (snapshots, health, accounts, watchlists, entitlements, events, registry_uploads, pages):
        app.include_router(module.router)
    return app


def create_app(settings: Settings | None = None) -> FastAPI:
    app = create_api()
    app.state.settings = settings or Settings()
    return app
