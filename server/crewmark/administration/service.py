"""An organisation's settings, and the changes that users make to their own account."""

from uuid import UUID

from sqlalchemy import update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.credentials import verify_password
from crewmark.accounts.models import AuthSession, User
from crewmark.accounts.rate_limits import LOGINS_PER_EMAIL_AND_ADDRESS
from crewmark.accounts.service import set_password
from crewmark.accounts.sessions import SESSION_LIFETIME
from crewmark.administration.schemas import OrganisationSettings, PasswordChangeInput, ProfileInput
from crewmark.audit.models import AuditResource, AuditVerb
from crewmark.audit.recording import record_audit_entry
from crewmark.core.clock import get_now
from crewmark.core.database import add_record
from crewmark.core.errors import InvalidInputError
from crewmark.core.live_events import TargetType, announce_change
from crewmark.core.principal import Principal
from crewmark.core.rate_limit import consume_rate_limit
from crewmark.core.schemas import get_timezone_names
from crewmark.organisations.locking import lock_organisation
from crewmark.users.announcements import announce_user_change


def list_timezone_names() -> list[str]:
    """UTC and the Area/Location names; abbreviations and fixed offsets only confuse a picker."""
    names = [name for name in get_timezone_names() if "/" in name and not name.startswith("Etc/")]
    return sorted([*names, "UTC"])


async def update_organisation(
    db: AsyncSession, admin: Principal, body: OrganisationSettings
) -> None:
    (await lock_organisation(db, admin.org_id)).sqlmodel_update(body.model_dump())
    # Both values are part of every user's session.
    announce_change(db, admin.org_id, TargetType.USER)
    record_audit_entry(db, admin, AuditResource.ORGANISATION, AuditVerb.UPDATED, body.name)


async def update_profile(db: AsyncSession, principal: Principal, body: ProfileInput) -> None:
    await db.exec(update(User).where(col(User.id) == principal.id).values(name=body.name))
    await announce_user_change(db, principal.org_id, principal.id)


async def change_password(
    db: AsyncSession, principal: Principal, session_id: UUID, body: PasswordChangeInput
) -> None:
    """Revokes every session of the user except `session_id`."""
    await consume_rate_limit(LOGINS_PER_EMAIL_AND_ADDRESS, "change_password", principal.email)
    statement = (
        select(User.password_hash).where(User.id == principal.id).with_for_update(key_share=True)
    )
    if not await verify_password(body.current_password, (await db.exec(statement)).one()):
        fields = {"currentPassword": "wrong_password"}
        raise InvalidInputError("wrong_password", "currentPassword is incorrect", fields=fields)
    await set_password(db, principal.id, body.new_password)
    # `set_password` deleted all sessions; no other request sees that before the commit.
    expires_at = get_now() + SESSION_LIFETIME
    await add_record(db, AuthSession(id=session_id, user_id=principal.id, expires_at=expires_at))
    record_audit_entry(db, principal, AuditResource.PASSWORD, AuditVerb.UPDATED, principal.email)
