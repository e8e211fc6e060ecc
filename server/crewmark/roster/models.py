from datetime import date, datetime
from uuid import UUID, uuid4

from sqlmodel import CheckConstraint, Field, Index, SQLModel, text

from crewmark.core.clock import get_now


class Employee(SQLModel, table=True):
    __tablename__ = "employees"
    __table_args__ = (Index(None, "org_id", "name", "id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisations.id")
    user_id: UUID | None = Field(default=None, foreign_key="users.id", unique=True)
    name: str
    job_title: str = ""
    site_id: UUID = Field(foreign_key="sites.id", index=True)
    badge_tag: str | None = None
    hired_on: date | None = None
    active: bool = True


class TrainingRecord(SQLModel, table=True):
    """An employee's course, or a vendor's certificate."""

    __tablename__ = "training_records"
    __table_args__ = (
        CheckConstraint("num_nonnulls(employee_id, company_id) = 1", "one_holder"),
        Index(None, "employee_id", "course_key", "completed_on"),
        Index(None, "company_id", "course_key", "completed_on"),
        Index(None, "org_id", "expires_on"),
        Index(
            "ix_training_records_holder", text("COALESCE(employee_id, company_id)"), "course_key"
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisations.id")
    employee_id: UUID | None = Field(default=None, foreign_key="employees.id")
    company_id: UUID | None = Field(default=None, foreign_key="companies.id")
    course_name: str
    # `normalise_name(course_name)`.
    course_key: str
    completed_on: date
    expires_on: date | None = None
    certificate_media_id: UUID | None = Field(default=None, foreign_key="media.id", index=True)
    created_at: datetime = Field(default_factory=get_now)
    # The day on which the most recently sent reminder was due.
    last_reminder_on: date | None = None


class RequiredCourse(SQLModel, table=True):
    """A course that everyone with a job title must hold."""

    __tablename__ = "required_courses"

    org_id: UUID = Field(foreign_key="organisations.id", primary_key=True)
    # `build_job_key(job_title)`.
    job_key: str = Field(primary_key=True)
    course_key: str = Field(primary_key=True)
    job_title: str
    course_name: str
