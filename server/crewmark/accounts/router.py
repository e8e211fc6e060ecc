from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Cookie, Depends, Response

from crewmark.accounts import service, sessions
from crewmark.accounts.dependencies import BearerCredentials, ClientAddress, SessionId
from crewmark.accounts.rate_limits import limit_auth_requests
from crewmark.accounts.responses import REFRESH_COOKIE, build_session_output, set_refresh_cookie
from crewmark.accounts.schemas import (
    LoginInput,
    RedeemCodeInput,
    RegisterInput,
    ResetRequestInput,
    SessionOutput,
)
from crewmark.audit.models import AuditResource, AuditVerb
from crewmark.audit.recording import record_audit_entry
from crewmark.core.database import Database
from crewmark.core.language import RequestLanguage

router = APIRouter(prefix="/auth", tags=["auth"], dependencies=[Depends(limit_auth_requests)])


@router.post("/register", status_code=201)
async def register_organisation(
    db: Database, response: Response, body: RegisterInput
) -> SessionOutput:
    admin = await service.register_organisation(db, body)
    record_audit_entry(
        db, admin, AuditResource.ORGANISATION, AuditVerb.CREATED, body.organisation_name
    )
    return await build_session_output(db, response, await sessions.create_session(db, admin.id))


@router.post("/login")
async def sign_in(
    db: Database, response: Response, address: ClientAddress, body: LoginInput
) -> SessionOutput:
    user_id = await service.verify_credentials(db, body, address)
    output = await build_session_output(db, response, await sessions.create_session(db, user_id))
    record_audit_entry(db, output.user, AuditResource.SESSION, AuditVerb.SIGNED_IN, address)
    return output


@router.post("/refresh")
async def refresh_session(
    db: Database,
    response: Response,
    bearer: BearerCredentials,
    cookie: Annotated[str | None, Cookie(alias=REFRESH_COOKIE, include_in_schema=False)] = None,
) -> SessionOutput:
    """Renew a session for 30 days, from a Bearer token or the browser's cookie."""
    if bearer:
        session_id = sessions.decode_token(bearer.credentials, sessions.TokenAudience.API)
    else:
        session_id = sessions.decode_token(cookie, sessions.TokenAudience.REFRESH)
    await sessions.extend_session(db, session_id)
    return await build_session_output(db, response, session_id)


@router.post("/logout", status_code=204)
async def sign_out(db: Database, response: Response, session_id: SessionId) -> None:
    await sessions.revoke_session(db, session_id)
    set_refresh_cookie(response, "", max_age_seconds=0)


@router.post("/reset", status_code=204)
async def send_reset_link(
    tasks: BackgroundTasks, language: RequestLanguage, body: ResetRequestInput
) -> None:
    """The response is the same whether or not the address has an account."""
    await service.limit_reset_requests(body.email)
    tasks.add_task(service.send_reset_link, body.email, language)


@router.post("/reset/confirm")
async def confirm_reset(db: Database, response: Response, body: RedeemCodeInput) -> SessionOutput:
    user_id = await service.redeem_reset_code(db, body)
    return await build_session_output(db, response, await sessions.create_session(db, user_id))
