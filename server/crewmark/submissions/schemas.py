from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field

from crewmark.core.schemas import ApiModel, Ordinal, Text, Timestamp
from crewmark.forms.definition import FormField
from crewmark.submissions.location import CompassDirection
from crewmark.submissions.models import SubmissionStatus


class SubmissionInput(ApiModel):
    id: UUID
    revision: Ordinal = 1
    template_id: UUID
    template_version: Ordinal
    site_id: UUID
    answers: dict[str, Any]
    started_at: Timestamp
    submitted_at: Timestamp
    sent_at: Timestamp = Field(description="The device's clock at upload.")


class SubmissionReceipt(ApiModel):
    id: UUID
    revision: int
    status: SubmissionStatus
    clock_skewed: bool


class SubmissionSummary(SubmissionReceipt):
    template_id: UUID
    template_version: int
    title: str
    site_id: UUID
    site_name: str
    user_id: UUID
    user_name: str
    submitted_at: datetime
    score: float | None
    flag_count: int
    reject_reason: str | None


class HistoryEntry(ApiModel):
    revision: int
    status: SubmissionStatus
    user_name: str
    reason: str | None
    signature_media_id: UUID | None = None
    at: datetime


class EarlierRevision(ApiModel):
    revision: int
    answers: dict[str, Any]


class SubmissionDetail(SubmissionSummary):
    company_name: str | None = Field(description="The submitter's company, for a vendor.")
    fields: list[FormField]
    answers: dict[str, Any]
    started_at: datetime
    sent_at: datetime
    received_at: datetime
    history: list[HistoryEntry]
    earlier_revisions: list[EarlierRevision] = Field(description="Oldest first; none for a client.")
    gps_lat: float | None
    gps_lng: float | None
    gps_accuracy_m: float | None
    site_distance_m: float | None = Field(description="From the site to the GPS fix.")
    site_direction: CompassDirection | None
    is_awaiting_signoff: bool
    can_review: bool
    can_sign_off: bool


class SubmissionCounts(ApiModel):
    awaiting_count: int = Field(description="Submissions that the caller can review or sign off.")
    oldest_awaiting_at: datetime | None
    rejected_count: int = Field(description="The caller's own rejected submissions.")


class SubmittedForm(ApiModel):
    id: UUID
    title: str


class DecisionInput(ApiModel):
    revision: Ordinal = Field(description="The revision that the reviewer saw.")


class RejectionInput(DecisionInput):
    reason: Text


class SignoffInput(DecisionInput):
    signature_media_id: UUID
