"""Entry point of an API process: `uvicorn crewmark.main:create_app --factory`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from urllib.parse import urlsplit

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from crewmark.api import create_api
from crewmark.core.body_limit import BodyLimitErrorMiddleware
from crewmark.core.database import get_engine
from crewmark.core.etags import EtagMiddleware
from crewmark.core.logs import RequestLogMiddleware, configure_logging
from crewmark.core.redis import wait_for_pending_operations
from crewmark.core.settings import get_settings
from crewmark.keys.registry import register_active_key

PREFLIGHT_MAX_AGE_SECONDS = 7200
# The default of 700 collects several times during one request.
GC_ALLOCATION_THRESHOLD = 10_000


@asynccontextmanager
async def lifespan(_: FastAPI) -> AsyncIterator[None]:
    await register_active_key()
    # A full collection would otherwise stop every request for about 200 ms to walk the modules.
    gc.collect()
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    yield
    await wait_for_pending_operations()
    await get_engine().dispose()


def create_app() -> FastAPI:
    configure_logging(get_settings().log_level)
    app_url = urlsplit(get_settings().app_url)
    app = create_api(lifespan=lifespan)
    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(EtagMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=[f"{app_url.scheme}://{app_url.netloc}"],
        allow_credentials=True,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "ETag", "Retry-After"],
        max_age=PREFLIGHT_MAX_AGE_SECONDS,
    )
    return app
