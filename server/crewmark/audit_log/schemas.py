from datetime import datetime
from uuid import UUID

from crewmark.audit.models import AuditResource, AuditVerb
from crewmark.core.principal import Role
from crewmark.core.schemas import ApiModel


class AuditEntryOutput(ApiModel):
    id: UUID
    actor_id: UUID
    actor_name: str
    resource: AuditResource
    verb: AuditVerb
    subject: str
    role: Role | None
    at: datetime
