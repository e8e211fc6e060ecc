"""Expands a recurrence into periods, on the wall clock of the organisation's time zone."""

from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from typing import NamedTuple

from dateutil.relativedelta import relativedelta
from dateutil.rrule import DAILY, MONTHLY, WEEKLY, rrule

from crewmark.core.clock import convert_to_utc
from crewmark.schedules.schemas import Frequency, Recurrence

# How long a one-off form stays overdue before it counts as missed.
ONCE_GRACE_PERIOD = timedelta(days=30)
MAX_PERIOD_LENGTH = timedelta(days=32)


class Period(NamedTuple):
    """A submission counts when it was filled from `starts_at` up to, but excluding, `ends_at`."""

    starts_at: datetime
    due_at: datetime
    ends_at: datetime


def iterate_due_dates(recurrence: Recurrence, earliest: date) -> Iterator[date]:
    start = datetime.combine(max(recurrence.starts_on, earliest), time.min)
    match recurrence.frequency:
        case Frequency.ONCE:
            return iter([recurrence.due_on or recurrence.starts_on])
        case Frequency.DAILY:
            rule = rrule(DAILY, start)
        case Frequency.WEEKDAYS | Frequency.WEEKLY:
            rule = rrule(WEEKLY, start, byweekday=recurrence.weekdays)
        case Frequency.MONTHLY:
            # The earlier of `month_day` and the month's last day.
            rule = rrule(MONTHLY, start, bymonthday=(recurrence.month_day, -1), bysetpos=1)
    return (value.date() for value in rule)


def get_period_dates(recurrence: Recurrence, due_on: date) -> tuple[date, date]:
    """Return the period's first day, and the day after its last."""
    match recurrence.frequency:
        case Frequency.ONCE:
            return recurrence.starts_on, due_on + timedelta(days=1) + ONCE_GRACE_PERIOD
        case Frequency.DAILY | Frequency.WEEKDAYS:
            return due_on, due_on + timedelta(days=1)
        case Frequency.WEEKLY:
            monday = due_on - timedelta(days=due_on.weekday())
            return monday, monday + timedelta(weeks=1)
        case Frequency.MONTHLY:
            return due_on.replace(day=1), due_on + relativedelta(months=1, day=1)


def list_periods(
    recurrence: Recurrence, timezone: str, since: datetime, until: datetime
) -> list[Period]:
    """Return the periods that end after `since` and begin by `until`."""
    periods = []
    for due_on in iterate_due_dates(recurrence, since.date() - MAX_PERIOD_LENGTH):
        first_day, end_day = get_period_dates(recurrence, due_on)
        period = Period(
            starts_at=convert_to_utc(max(first_day, recurrence.starts_on), timezone),
            due_at=convert_to_utc(due_on, timezone, time.fromisoformat(recurrence.due_time)),
            ends_at=convert_to_utc(end_day, timezone),
        )
        if period.starts_at > until:
            break
        if period.ends_at > since:
            periods.append(period)
    return periods
