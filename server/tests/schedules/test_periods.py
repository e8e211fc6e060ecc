from datetime import datetime

import pytest

from crewmark.schedules.periods import list_periods
from crewmark.schedules.schemas import Recurrence


def expand_recurrence(since, until, timezone="UTC", **settings):
    recurrence = Recurrence.model_validate(
        {"startsOn": "2027-01-01", "dueTime": "10:00", **settings}
    )
    bounds = [datetime.fromisoformat(f"{day}T12:00Z") for day in (since, until)]
    periods = list_periods(recurrence, timezone, *bounds)
    return [tuple(f"{instant:%m-%d %H:%M}" for instant in period) for period in periods]


def test_due_time_follows_the_wall_clock_across_dst():
    assert expand_recurrence("2027-03-13", "2027-03-14", "America/New_York", frequency="daily") == [
        ("03-13 05:00", "03-13 15:00", "03-14 05:00"),
        ("03-14 05:00", "03-14 14:00", "03-15 04:00"),
    ]


@pytest.mark.parametrize(
    ("day", "due_time", "expected_due_at"),
    [("2027-03-14", "02:30", "03-14 07:30"), ("2027-11-07", "01:30", "11-07 05:30")],
)
def test_skipped_or_repeated_time_is_due_once(day, due_time, expected_due_at):
    periods = expand_recurrence(day, day, "America/New_York", frequency="daily", dueTime=due_time)

    assert [due_at for _, due_at, _ in periods] == [expected_due_at]


def test_chosen_weekdays_each_last_one_day():
    assert expand_recurrence("2027-01-04", "2027-01-10", frequency="weekdays", weekdays=[0, 4]) == [
        ("01-04 00:00", "01-04 10:00", "01-05 00:00"),
        ("01-08 00:00", "01-08 10:00", "01-09 00:00"),
    ]


def test_weekly_period_runs_from_monday_to_sunday():
    assert expand_recurrence("2027-01-10", "2027-01-10", frequency="weekly", weekdays=[2]) == [
        ("01-04 00:00", "01-06 10:00", "01-11 00:00")
    ]


@pytest.mark.parametrize(
    ("month_day", "expected_due_times"),
    [
        (30, ["01-30 10:00", "02-28 10:00", "03-30 10:00"]),
        (1, ["01-01 10:00", "02-01 10:00", "03-01 10:00"]),
    ],
)
def test_monthly_day_is_capped_at_the_last_day(month_day, expected_due_times):
    periods = expand_recurrence("2027-01-15", "2027-03-15", frequency="monthly", monthDay=month_day)

    assert [due_at for _, due_at, _ in periods] == expected_due_times


def test_monthly_schedule_that_starts_after_its_day_begins_next_month():
    periods = expand_recurrence(
        "2027-01-20", "2027-02-02", frequency="monthly", monthDay=10, startsOn="2027-01-20"
    )

    assert periods == [("02-01 00:00", "02-10 10:00", "03-01 00:00")]


def test_one_off_period_stays_open_for_30_days_after_its_due_date():
    assert expand_recurrence("2027-01-20", "2027-01-20", frequency="once", dueOn="2027-01-10") == [
        ("01-01 00:00", "01-10 10:00", "02-10 00:00")
    ]
