import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing
from importlib.metadata import version

import anyio
import uvicorn
from fastapi import APIRouter, Depends, FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from kumquat.audio.router import router as audio_router
from kumquat.auth.dependencies import get_current_learner
from kumquat.auth.router import router as auth_router
from kumquat.database import Database
from kumquat.dictionary.router import router as dictionary_router
from kumquat.dictionary.router import search_router
from kumquat.error_handlers import add_error_handlers
from kumquat.errors import ErrorResponse
from kumquat.events.listener import EventListener
from kumquat.events.router import router as events_router
from kumquat.generation.router import router as generation_router
from kumquat.health.router import router as health_router
from kumquat.imports.router import router as imports_router
from kumquat.lookups.router import router as lookups_router
from kumquat.middleware import AccessLogMiddleware, BodyTooLargeMiddleware
from kumquat.profiles.router import router as profiles_router
from kumquat.reminders.router import router as reminders_router
from kumquat.reports.router import router as reports_router
from kumquat.services import Services
from kumquat.settings import Settings
from kumquat.study.router import router as study_router
from kumquat.sync.router import router as sync_router

MAX_BODY_SIZE = 1024 * 1024
MIN_COMPRESSED_REPLY_SIZE = 100 * 1024
MAX_WEBSOCKET_MESSAGE_SIZE = 4096
SHUTDOWN_TIMEOUT_SECONDS = 10

# A route in these that needs a token checks it itself.
PUBLIC_ROUTERS = [health_router, search_router, auth_router, events_router, audio_router]
AUTHENTICATED_ROUTERS = [
    profiles_router,
    dictionary_router,
    generation_router,
    reports_router,
    lookups_router,
    study_router,
    sync_router,
    reminders_router,
    imports_router,
]


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = FastAPI(
        title="Kumquat",
        version=version("kumquat"),
        lifespan=manage_resources,
        # The schema is published as openapi.json in the repository, not served.
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    app.state.settings = settings
    app.state.services = services
    app.include_router(build_router())
    app.add_middleware(BodyTooLargeMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=MIN_COMPRESSED_REPLY_SIZE, compresslevel=1)
    app.add_middleware(AccessLogMiddleware)
    add_error_handlers(app)
    return app


def build_router() -> APIRouter:
    root_router = APIRouter(max_body_size=MAX_BODY_SIZE)
    for router in PUBLIC_ROUTERS:
        root_router.include_router(router)
    for router in AUTHENTICATED_ROUTERS:
        root_router.include_router(router, dependencies=[Depends(get_current_learner)])
    return root_router


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    with closing(Database(settings.database_url, settings.database_pool_size)) as database:
        app.state.database = database
        app.state.event_listener = EventListener(settings.database_url)
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(app.state.event_listener.listen_forever)
            yield
            task_group.cancel_scope.cancel()


def serve_app(app: FastAPI) -> None:
    """Serve `app` until the process is interrupted."""
    settings: Settings = app.state.settings
    # Otherwise each full collection scans every imported module, and stalls a request.
    gc.collect()
    gc.freeze()
    uvicorn.run(
        app,
        host=settings.host,
        port=settings.port,
        forwarded_allow_ips=settings.trusted_proxies,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_SIZE,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        access_log=False,
        log_config=None,
    )
