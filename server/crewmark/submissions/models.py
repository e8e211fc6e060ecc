from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlmodel import Field, ForeignKeyConstraint, Index, SQLModel, UniqueConstraint, text

from crewmark.core.clock import get_now
from crewmark.core.database import create_enum_type
from crewmark.core.encryption import EncryptedJson
from crewmark.forms.definition import LinkEntity


class SubmissionStatus(StrEnum):
    SUBMITTED = "submitted"
    APPROVED = "approved"
    REJECTED = "rejected"
    SIGNED_OFF = "signedOff"


def create_partial_index(name: str, leading_column: str, condition: str) -> Index:
    columns = (leading_column, "submitted_at", "id")
    return Index(f"ix_submissions_{name}", *columns, postgresql_where=text(condition))


class SubmissionColumns(SQLModel):
    """A submission's identity, and the columns of its current revision that lists need."""

    id: UUID = Field(primary_key=True)
    org_id: UUID = Field(foreign_key="organisations.id")
    template_id: UUID
    template_version: int
    site_id: UUID = Field(foreign_key="sites.id")
    user_id: UUID = Field(foreign_key="users.id")
    # The submitter's company, for a vendor or client.
    company_id: UUID | None = Field(foreign_key="companies.id")
    # The site's client on receipt, so that a later client does not inherit the submission.
    client_id: UUID | None = Field(foreign_key="companies.id")
    confidential: bool
    client_signoff: bool
    status: SubmissionStatus = Field(sa_type=create_enum_type(SubmissionStatus))
    revision: int
    submitted_at: datetime
    clock_skewed: bool
    score: float | None
    flag_count: int


class Submission(SubmissionColumns, table=True):
    __tablename__ = "submissions"
    __table_args__ = (
        ForeignKeyConstraint(
            ["template_id", "template_version"],
            ["form_versions.template_id", "form_versions.version"],
        ),
        Index(None, "org_id", "submitted_at", "id"),
        Index(None, "site_id", "submitted_at", "id"),
        Index(None, "user_id", "submitted_at", "id"),
        Index(None, "template_id", "submitted_at", "id"),
        Index(None, "org_id", "status", "submitted_at", "id"),
        create_partial_index("company", "company_id", "company_id IS NOT NULL"),
        create_partial_index("client", "client_id", "client_id IS NOT NULL"),
        create_partial_index("flagged", "org_id", "flag_count > 0"),
        create_partial_index("unsigned", "client_id", "client_signoff AND status = 'approved'"),
    )


class SubmissionRevision(SQLModel, table=True):
    """Rows are immutable."""

    __tablename__ = "submission_revisions"

    submission_id: UUID = Field(foreign_key="submissions.id", primary_key=True)
    revision: int = Field(primary_key=True)
    answers: dict[str, Any] = Field(sa_type=EncryptedJson)
    started_at: datetime
    submitted_at: datetime
    sent_at: datetime
    received_at: datetime


class SubmissionMedia(SQLModel, table=True):
    __tablename__ = "submission_media"
    __table_args__ = (Index(None, "submission_id"),)

    media_id: UUID = Field(foreign_key="media.id", primary_key=True)
    submission_id: UUID = Field(foreign_key="submissions.id", primary_key=True)
    revision: int = Field(primary_key=True)


class SubmissionDecision(SQLModel, table=True):
    """An approval, rejection or sign-off of one revision."""

    __tablename__ = "submission_decisions"
    __table_args__ = (UniqueConstraint("submission_id", "revision", "status"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    submission_id: UUID = Field(foreign_key="submissions.id")
    revision: int
    status: SubmissionStatus = Field(sa_type=create_enum_type(SubmissionStatus))
    user_id: UUID = Field(foreign_key="users.id")
    # The name at the time of the decision, which a later rename must not change.
    user_name: str
    reason: str | None = Field(default=None, sa_type=EncryptedJson)
    signature_media_id: UUID | None = Field(default=None, foreign_key="media.id")
    decided_at: datetime = Field(default_factory=get_now)


class SubmissionLink(SQLModel, table=True):
    """A record-link answer, in plain columns so that SQL can find a record's submissions."""

    __tablename__ = "submission_links"

    submission_id: UUID = Field(foreign_key="submissions.id", primary_key=True)
    revision: int = Field(primary_key=True)
    path: str = Field(primary_key=True)
    entity: LinkEntity = Field(sa_type=create_enum_type(LinkEntity))
    record_id: UUID = Field(index=True)
    # The qualification warnings as of the time of filling.
    warnings: list[dict[str, Any]] = Field(sa_type=EncryptedJson)
