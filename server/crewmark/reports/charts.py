"""Aggregates all of a report's matching rows into chart points."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import Float, cast, func, literal, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.database import fetch_rows
from crewmark.core.errors import InvalidInputError
from crewmark.record_links.names import fetch_record_names
from crewmark.reports.columns import DATE_TYPES, AnswerColumn, Column, Source, flatten_cell
from crewmark.reports.date_ranges import Period
from crewmark.reports.filters import ISO_DATE_LENGTH
from crewmark.reports.rows import Report, RowReader, check_scan_size, count_batch_rows
from crewmark.reports.schemas import (
    ChartData,
    ChartInterval,
    ChartMeasure,
    ChartPoint,
    ChartSettings,
    ColumnType,
)

MAX_PERIOD_COUNT = 400
GROUP_IDS = "_group_ids"
STEPS = {
    ChartInterval.DAY: relativedelta(days=1),
    ChartInterval.WEEK: relativedelta(weeks=1),
    ChartInterval.MONTH: relativedelta(months=1),
}
MIN_STEP_DAYS = {ChartInterval.DAY: 1, ChartInterval.WEEK: 7, ChartInterval.MONTH: 28}


@dataclass
class Total:
    name: str | None = None
    value_count: int = 0
    value_sum: float = 0

    def add_values(self, value_count: int, value_sum: float) -> None:
        self.value_count += value_count
        self.value_sum += value_sum

    def compute_measure(self, measure: ChartMeasure) -> float | None:
        """A count is the sum of a 1 per row."""
        if measure is not ChartMeasure.AVERAGE:
            return self.value_sum
        return self.value_sum / self.value_count if self.value_count else None


class Aggregation:
    """Totals by group key. A date column groups by day."""

    def __init__(self, source: Source, settings: ChartSettings) -> None:
        self.settings = settings
        self.group = source.get_column(settings.group_by, "chart.groupBy")
        self.measured: Column | None = None
        self.totals: dict[str | None, Total] = defaultdict(Total)
        self.overall = Total()
        self.row_count = 0
        self.record_ids: set[UUID] = set()
        if not self.group.is_groupable:
            raise build_column_error("chart.groupBy", self.group, "cannot group rows")
        if isinstance(self.group, AnswerColumn):
            # Record links are read as ids, so that two records with one name stay apart.
            self.group = replace(self.group, has_links=False)
        if settings.measure is not ChartMeasure.COUNT:
            self.measured = source.get_column(settings.column or "", "chart.column")
            if self.measured.type is not ColumnType.NUMBER:
                raise build_column_error("chart.column", self.measured, "is not a number")

    def format_key(self, value: Any) -> str | None:
        if value is None:
            return None
        if self.group.type in DATE_TYPES:
            return str(value)[:ISO_DATE_LENGTH]
        return str(value).lower() if isinstance(value, bool) else str(value)

    def add_values(self, keys: list[Any], name: Any, value_count: int, value_sum: float) -> None:
        self.overall.add_values(value_count, value_sum)
        if isinstance(self.group, AnswerColumn):
            self.record_ids.update(key for key in keys if isinstance(key, UUID))
        for key in {self.format_key(key) for key in keys} or {None}:
            self.totals[key].add_values(value_count, value_sum)
            self.totals[key].name = None if self.group.id_expression is None else name

    async def aggregate_rows(self, db: AsyncSession, report: Report) -> None:
        columns = [self.group, self.measured] if self.measured else [self.group]
        if report.scan_filters or any(column.is_encrypted for column in columns):
            await check_scan_size(db, report)
            await self.aggregate_scan(db, report, columns)
            names = await fetch_record_names(db, report.principal.org_id, self.record_ids)
            for record_id, name in names.items():
                self.totals[str(record_id)].name = name
        else:
            await self.aggregate_in_sql(db, report)

    async def aggregate_in_sql(self, db: AsyncSession, report: Report) -> None:
        has_ids = self.group.id_expression is not None
        rows = report.statement.with_only_columns(
            self.group.build_comparable(report.principal.timezone).label("group_key"),
            (self.group.expression if has_ids else literal("")).label("name"),
            cast(self.measured.expression if self.measured else 1, Float).label("value"),
            maintain_column_froms=True,
        ).subquery()
        key, name, value = rows.c
        statement = select(key, name, func.count(), func.count(value), func.sum(value))
        for row in await fetch_rows(db, statement.group_by(key, name)):
            self.row_count += row[2]
            self.add_values([row.group_key], row.name, row[3], row[4] or 0)

    async def aggregate_scan(self, db: AsyncSession, report: Report, columns: list[Column]) -> None:
        extras = {} if self.group.id_expression is None else {GROUP_IDS: self.group.id_expression}
        async for batch in RowReader(db, report, columns, extras).iterate_batches():
            self.row_count += count_batch_rows(batch)
            names = batch[self.group.key]
            cells: Sequence[Any] = batch[self.measured.key] if self.measured else [1] * len(names)
            for key, name, cell in zip(batch.get(GROUP_IDS, names), names, cells, strict=True):
                if self.is_paired(key, cell):
                    for row_key, value in zip(key, cell, strict=True):
                        self.add_cell(row_key, name, value)
                else:
                    self.add_cell(key, name, cell)

    def is_paired(self, key: Any, cell: Any) -> bool:
        """Two columns of one repeating group aggregate row by row."""
        if self.measured is None or self.group.group_key is None:
            return False
        is_same_group = self.group.group_key == self.measured.group_key
        return (
            is_same_group
            and isinstance(key, list)
            and isinstance(cell, list)
            and (len(key) == len(cell))
        )

    def add_cell(self, key: Any, name: Any, cell: Any) -> None:
        values = flatten_cell(cell)
        self.add_values(flatten_cell(key), name, len(values), sum(values))

    def build_chart(self, period: Period) -> ChartData:
        interval, totals = None, self.totals
        if self.group.type in DATE_TYPES:
            interval, totals = group_days(self.totals, self.settings.interval, period)
        measure = self.settings.measure
        points = [
            ChartPoint(key=key, name=total.name, value=total.compute_measure(measure))
            for key, total in totals.items()
        ]
        if interval is None:
            points.sort(key=lambda point: (-(point.value or 0), point.name or point.key or ""))
        total = self.overall.compute_measure(measure)
        return ChartData(interval=interval, points=points, total=total)


def build_column_error(path: str, column: Column, reason: str) -> InvalidInputError:
    message = f"{path}: {column.type} column {column.key!r} {reason}"
    return InvalidInputError("invalid_chart", message, fields={path: "invalid"})


def get_period_start(day: date, interval: ChartInterval) -> date:
    if interval is ChartInterval.WEEK:
        return day - timedelta(days=day.weekday())
    return day.replace(day=1) if interval is ChartInterval.MONTH else day


def group_days(
    daily_totals: dict[str | None, Total], requested: ChartInterval, period: Period
) -> tuple[ChartInterval, dict[str | None, Total]]:
    """Sum days into consecutive periods, lengthening `requested` to fit MAX_PERIOD_COUNT."""
    days = {date.fromisoformat(key): total for key, total in daily_totals.items() if key}
    if not days:
        return requested, {}
    first, last = min(period.first_day or date.max, *days), max(period.last_day or date.min, *days)
    fitting = [
        interval
        for interval, step_days in MIN_STEP_DAYS.items()
        if step_days >= MIN_STEP_DAYS[requested]
        and (last - first).days // step_days < MAX_PERIOD_COUNT
    ]
    interval = fitting[0] if fitting else ChartInterval.MONTH
    totals: dict[date, Total] = defaultdict(Total)
    if fitting:
        start, final_start = get_period_start(first, interval), get_period_start(last, interval)
        while start < final_start:
            totals[start] = Total()
            start += STEPS[interval]
        totals[final_start] = Total()
    for day, total in days.items():
        totals[get_period_start(day, interval)].add_values(total.value_count, total.value_sum)
    return interval, {start.isoformat(): totals[start] for start in sorted(totals)}
