"""Which training records count, and the status that they give their holder."""

from datetime import date, timedelta
from enum import StrEnum
from typing import Any

from sqlalchemy import ColumnElement, and_, case, func, tuple_
from sqlalchemy.orm import aliased
from sqlmodel import col, select

from crewmark.roster.models import TrainingRecord

EXPIRY_WINDOW = timedelta(days=30)


class ComplianceStatus(StrEnum):
    OK = "ok"
    EXPIRING = "expiring"
    EXPIRED = "expired"


def normalise_name(name: str) -> str:
    """Course names and job titles match ignoring case, spacing and the apostrophe's shape."""
    return "".join(name.split()).lower().replace("\u2019", "'")


def match_current_records(as_of: date | None = None) -> ColumnElement[bool]:
    """Match each holder's latest record of each course; earlier records are history.

    With `as_of`, records completed after that day are left out.
    """
    later = aliased(TrainingRecord)
    renewals = select(later.id).where(
        # One equality, where an OR of two would rule out a hash anti-join.
        func.coalesce(later.employee_id, later.company_id)
        == func.coalesce(TrainingRecord.employee_id, TrainingRecord.company_id),
        later.course_key == TrainingRecord.course_key,
        tuple_(col(later.completed_on), col(later.created_at), col(later.id))
        > tuple_(
            col(TrainingRecord.completed_on), col(TrainingRecord.created_at), col(TrainingRecord.id)
        ),
    )
    if as_of is None:
        return ~renewals.exists()
    return and_(
        col(TrainingRecord.completed_on) <= as_of,
        ~renewals.where(later.completed_on <= as_of).exists(),
    )


def build_status_expression(expires_on: Any, today: date) -> ColumnElement[str]:
    """The status of an SQL date expression. NULL never expires."""
    return case(
        (expires_on < today, ComplianceStatus.EXPIRED.value),
        (expires_on <= today + EXPIRY_WINDOW, ComplianceStatus.EXPIRING.value),
        else_=ComplianceStatus.OK.value,
    )


def build_earliest_expiry(is_holder: Any) -> ColumnElement[date | None]:
    """The first expiry date among the current records that the `is_holder` condition matches."""
    earliest = select(func.min(TrainingRecord.expires_on)).where(is_holder, match_current_records())
    return earliest.correlate_except(TrainingRecord).scalar_subquery()
