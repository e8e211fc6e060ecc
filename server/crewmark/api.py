"""The routes of the HTTP API. Building them needs no settings."""

import json
from typing import Any

from fastapi import FastAPI

from crewmark.accounts.router import router as accounts_router
from crewmark.actions.router import router as actions_router
from crewmark.administration.router import router as administration_router
from crewmark.api_keys.router import router as api_keys_router
from crewmark.audit_log.router import router as audit_log_router
from crewmark.comments.router import router as comments_router
from crewmark.companies.router import router as companies_router
from crewmark.core.errors import ErrorBody, register_error_handlers
from crewmark.device_events.router import router as device_events_router
from crewmark.documents.router import router as documents_router
from crewmark.downloads.router import router as downloads_router
from crewmark.equipment.router import router as equipment_router
from crewmark.forms.router import router as forms_router
from crewmark.health.router import router as health_router
from crewmark.imports.router import router as imports_router
from crewmark.inbox.router import router as inbox_router
from crewmark.intake.router import router as intake_router
from crewmark.invites.router import router as invites_router
from crewmark.live.router import router as live_router
from crewmark.live.router import webhooks
from crewmark.maps.router import router as maps_router
from crewmark.media.router import router as media_router
from crewmark.news.router import router as news_router
from crewmark.record_links.router import router as record_links_router
from crewmark.reports.router import router as reports_router
from crewmark.roster.router import router as roster_router
from crewmark.schedules.router import router as schedules_router
from crewmark.sites.router import router as sites_router
from crewmark.submission_pdfs.router import router as submission_pdfs_router
from crewmark.submissions.router import router as submissions_router
from crewmark.users.router import router as users_router

MAX_BODY_BYTES = 2 * 1024 * 1024
ROUTERS = [
    accounts_router,
    actions_router,
    administration_router,
    api_keys_router,
    audit_log_router,
    comments_router,
    companies_router,
    device_events_router,
    documents_router,
    downloads_router,
    equipment_router,
    forms_router,
    health_router,
    imports_router,
    intake_router,
    invites_router,
    live_router,
    maps_router,
    media_router,
    news_router,
    inbox_router,
    record_links_router,
    reports_router,
    roster_router,
    schedules_router,
    sites_router,
    submission_pdfs_router,
    submissions_router,
    users_router,
]


def create_api(**options: Any) -> FastAPI:
    app = FastAPI(
        title="Crewmark API",
        version="0.2.0",
        # The interactive documentation pages load their scripts from a CDN.
        docs=None,
        webhooks=webhooks,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorBody, "description": "The request was refused."}},
        **options,
    )
    register_error_handlers(app)
    for router in ROUTERS:
        # A limit on the app would answer outside the middleware, without CORS headers or our body.
        app.include_router(router, max_body_size=MAX_BODY_BYTES)
    return app


if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
