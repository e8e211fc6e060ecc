"""The routes of the HTTP API. Building them needs no settings."""

import json
from typing import Any

from fastapi import FastAPI

from crewmark.accounts.router import router as accounts_router
from crewmark.core.errors import ErrorBody, register_error_handlers
from crewmark.downloads.router import router as downloads_router
from crewmark.forms.router import router as forms_router
from crewmark.health.router import router as health_router
from crewmark.invites.router import router as invites_router
from crewmark.media.router import router as media_router
from crewmark.sites.router import router as sites_router
from crewmark.submissions.router import router as submissions_router
from crewmark.users.router import router as users_router

MAX_BODY_BYTES = 2 * 1024 * 1024
ROUTERS = [
    accounts_router,
    downloads_router,
    forms_router,
    health_router,
    invites_router,
    media_router,
    sites_router,
    submissions_router,
    users_router,
]


def create_api(**options: Any) -> FastAPI:
    app = FastAPI(
        title="Crewmark API",
        version="0.1.0",
        # The interactive documentation pages load their scripts from a CDN.
        docs=None,
        max_body_size=MAX_BODY_BYTES,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorBody, "description": "The request was refused."}},
        **options,
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
