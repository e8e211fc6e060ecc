"""Resolves a report's date range in the organisation's time zone."""

from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any

from sqlalchemy import ColumnElement

from crewmark.core.clock import convert_to_utc, get_today
from crewmark.reports.columns import Column
from crewmark.reports.schemas import ColumnType, DatePreset, DateRange

ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class Period:
    """Both ends are included. None is an open end."""

    first_day: date | None
    last_day: date | None

    def list_days(self) -> list[date]:
        if self.first_day is None or self.last_day is None:
            raise ValueError(f"{self} has an open end")
        day_count = (self.last_day - self.first_day).days + 1
        return [self.first_day + index * ONE_DAY for index in range(day_count)]

    def build_conditions(self, column: Column, timezone: str) -> list[ColumnElement[bool]]:
        """Compares the column itself, so that its index applies."""

        def get_start(day: date) -> Any:
            if column.type is ColumnType.DATE:
                return day
            return convert_to_utc(day, timezone)

        conditions = []
        if self.first_day:
            conditions.append(column.expression >= get_start(self.first_day))
        if self.last_day:
            conditions.append(column.expression < get_start(self.last_day + ONE_DAY))
        return conditions


def resolve_preset(preset: DatePreset, today: date) -> Period:
    month_start = today.replace(day=1)
    if preset is DatePreset.LAST_MONTH:
        return Period((month_start - ONE_DAY).replace(day=1), month_start - ONE_DAY)
    first_days = {
        DatePreset.TODAY: today,
        DatePreset.LAST_7_DAYS: today - 6 * ONE_DAY,
        DatePreset.LAST_30_DAYS: today - 29 * ONE_DAY,
        DatePreset.LAST_90_DAYS: today - 89 * ONE_DAY,
        DatePreset.THIS_MONTH: month_start,
        DatePreset.THIS_YEAR: month_start.replace(month=1),
    }
    return Period(first_days[preset], today)


def resolve_period(date_range: DateRange, timezone: str) -> Period:
    if date_range.date_preset and not (date_range.date_from or date_range.date_to):
        return resolve_preset(date_range.date_preset, get_today(timezone))
    return Period(date_range.date_from, date_range.date_to)
