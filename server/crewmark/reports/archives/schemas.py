from datetime import date, datetime
from uuid import UUID

from crewmark.core.schemas import ApiModel, CalendarDate
from crewmark.reports.models import ArchiveStatus


class ArchiveInput(ApiModel):
    site_id: UUID
    date_from: CalendarDate
    date_to: CalendarDate


class ArchiveOutput(ApiModel):
    id: UUID
    site_id: UUID
    site_name: str
    requester_name: str
    date_from: date
    date_to: date
    status: ArchiveStatus
    submission_count: int
    rendered_count: int
    byte_count: int | None
    created_at: datetime
    expires_at: datetime | None
