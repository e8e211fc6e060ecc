from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Response

from crewmark.accounts.dependencies import CurrentAdmin
from crewmark.accounts.rate_limits import limit_auth_requests
from crewmark.accounts.responses import build_session_output
from crewmark.accounts.schemas import RedeemCodeInput, SessionOutput
from crewmark.accounts.sessions import create_session
from crewmark.audit.models import AuditResource, AuditVerb
from crewmark.audit.recording import record_audit_entry
from crewmark.core.database import Database
from crewmark.core.language import RequestLanguage
from crewmark.core.pagination import Page, Paging
from crewmark.invites import service
from crewmark.invites.schemas import InviteInput, InviteOutput, IssuedInvite

router = APIRouter(tags=["invites"])


@router.get("/invites")
async def list_invites(db: Database, admin: CurrentAdmin, paging: Paging) -> Page[InviteOutput]:
    return await service.list_invites(db, admin, paging)


@router.post("/invites", status_code=201)
async def create_invite(
    db: Database,
    admin: CurrentAdmin,
    tasks: BackgroundTasks,
    language: RequestLanguage,
    body: InviteInput,
) -> IssuedInvite:
    invite = await service.create_invite(db, admin, body)
    tasks.add_task(service.send_invite_mail, admin, invite, language)
    record_audit_entry(
        db, admin, AuditResource.INVITE, AuditVerb.CREATED, invite.email, role=invite.role
    )
    return invite


@router.post("/invites/{id}/resend")
async def resend_invite(
    db: Database, admin: CurrentAdmin, tasks: BackgroundTasks, language: RequestLanguage, id: UUID
) -> IssuedInvite:
    """Issues a new code. The previous one stops working."""
    invite = await service.resend_invite(db, admin, id)
    tasks.add_task(service.send_invite_mail, admin, invite, language)
    record_audit_entry(
        db, admin, AuditResource.INVITE, AuditVerb.UPDATED, invite.email, role=invite.role
    )
    return invite


@router.delete("/invites/{id}", status_code=204)
async def revoke_invite(db: Database, admin: CurrentAdmin, id: UUID) -> None:
    await service.revoke_invite(db, admin, id)


@router.post("/auth/accept-invite", dependencies=[Depends(limit_auth_requests)])
async def accept_invite(db: Database, response: Response, body: RedeemCodeInput) -> SessionOutput:
    user = await service.accept_invite(db, body)
    record_audit_entry(db, user, AuditResource.USER, AuditVerb.CREATED, user.email, role=user.role)
    return await build_session_output(db, response, await create_session(db, user.id))
