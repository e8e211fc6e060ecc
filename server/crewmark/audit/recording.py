from typing import Protocol
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.audit.models import AuditEntry, AuditResource, AuditVerb
from crewmark.core.principal import Role


class Actor(Protocol):
    """A principal, or a user who has no session yet."""

    @property
    def id(self) -> UUID: ...
    @property
    def org_id(self) -> UUID: ...
    @property
    def name(self) -> str: ...


def record_audit_entry(
    db: AsyncSession,
    actor: Actor,
    resource: AuditResource,
    verb: AuditVerb,
    subject: str,
    *,
    role: Role | None = None,
) -> None:
    """The entry commits or rolls back with `db`. `subject` is a name, never encrypted content."""
    entry = AuditEntry(
        org_id=actor.org_id,
        actor_id=actor.id,
        actor_name=actor.name,
        resource=resource,
        verb=verb,
        subject=subject,
        role=role,
    )
    db.add(entry)
