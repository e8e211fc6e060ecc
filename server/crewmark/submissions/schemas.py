from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field

from crewmark.core.schemas import ApiModel, Ordinal, Text, Timestamp
from crewmark.forms.definition import FormField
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
    at: datetime


class SubmissionDetail(SubmissionSummary):
    fields: list[FormField]
    answers: dict[str, Any]
    started_at: datetime
    sent_at: datetime
    received_at: datetime
    history: list[HistoryEntry]
    can_review: bool


class DecisionInput(ApiModel):
    revision: Ordinal = Field(description="The revision that the reviewer saw.")


class RejectionInput(DecisionInput):
    reason: Text
