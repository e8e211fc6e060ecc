from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, Index, SQLModel, text

from crewmark.core.database import create_enum_type
from crewmark.core.live_events import TargetType


class NotificationType(StrEnum):
    REVIEW_REQUESTED = "reviewRequested"
    SUBMISSION_APPROVED = "submissionApproved"
    SUBMISSION_REJECTED = "submissionRejected"
    SIGNOFF_REQUESTED = "signoffRequested"
    SUBMISSION_SIGNED_OFF = "submissionSignedOff"
    COMMENT_ADDED = "commentAdded"
    TRIGGER_SUBMITTED = "triggerSubmitted"
    TRIGGER_REJECTED = "triggerRejected"
    TRIGGER_ANSWER = "triggerAnswer"
    ACTION_ASSIGNED = "actionAssigned"
    ACTION_OVERDUE = "actionOverdue"
    ACTION_CLOSED = "actionClosed"
    FORM_OVERDUE = "formOverdue"
    CERTIFICATION_EXPIRING = "certificationExpiring"
    CERTIFICATION_EXPIRED = "certificationExpired"
    DOCUMENT_PUBLISHED = "documentPublished"
    # A version that needs no acknowledgement.
    DOCUMENT_SHARED = "documentShared"
    DOCUMENT_REMINDER = "documentReminder"
    NEWS_POSTED = "newsPosted"
    EQUIPMENT_OUT_OF_SERVICE = "equipmentOutOfService"
    ARCHIVE_READY = "archiveReady"
    ARCHIVE_FAILED = "archiveFailed"


class Notification(SQLModel, table=True):
    """The app words it from `type`, in the user's language. It holds no encrypted content."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(
            "uq_notifications_deduplication",
            "user_id",
            "deduplication_key",
            unique=True,
            postgresql_where=text("deduplication_key IS NOT NULL"),
        ),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
        Index("ix_notifications_push", "created_at", postgresql_where=text("push_pending")),
    )

    id: UUID = Field(primary_key=True)
    # No foreign key: rows are selected from `users`, and a key would lock every recipient's row.
    user_id: UUID
    type: NotificationType = Field(sa_type=create_enum_type(NotificationType))
    target_type: TargetType = Field(sa_type=create_enum_type(TargetType))
    target_id: UUID
    subject: str
    person_name: str | None
    day_count: int | None
    deduplication_key: str | None
    push_pending: bool
    created_at: datetime
    read_at: datetime | None
