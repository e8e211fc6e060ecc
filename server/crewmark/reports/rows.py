"""Reads a report's rows. The table, the chart and the export all read through here."""

import asyncio
from collections.abc import AsyncGenerator, Iterable, Sequence
from contextlib import aclosing
from dataclasses import dataclass
from itertools import compress
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, literal, select, tuple_
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.database import AnyRow, fetch_rows
from crewmark.core.errors import InvalidInputError
from crewmark.core.principal import Principal
from crewmark.record_links.names import fetch_record_names
from crewmark.reports.columns import AnswerColumn, AnySelect, Column, Source, flatten_cell
from crewmark.reports.date_ranges import Period
from crewmark.reports.filters import Filter
from crewmark.reports.schemas import ColumnType
from crewmark.submissions.models import Submission, SubmissionRevision

# Converting a batch blocks the event loop, for about 10 ms at 30 answers a row.
BATCH_ROW_COUNT = 400
MAX_SCANNED_ROW_COUNT = 500_000
# No column key starts with an underscore.
ANSWERS, VERSION = "_answers", "_version"
ANSWER_EXPRESSIONS = {
    ANSWERS: col(SubmissionRevision.answers),
    VERSION: col(Submission.template_version),
}

Batch = dict[str, Sequence[Any]]
"""Equally long lists of cells by column key. Converting by column is faster than by row."""


@dataclass(frozen=True, kw_only=True)
class Report:
    """A validated query."""

    principal: Principal
    source: Source
    period: Period
    columns: list[Column]
    statement: AnySelect
    """The source's rows within the period and the filters that SQL can apply."""
    scan_filters: list[Filter]


async def begin_snapshot(db: AsyncSession) -> None:
    """End `db`'s transaction and begin one in which counts and rows see the same data."""
    await db.commit()
    await db.connection(execution_options={"isolation_level": "REPEATABLE READ"})


def count_batch_rows(batch: Batch) -> int:
    return len(next(iter(batch.values())))


async def count_candidates(db: AsyncSession, report: Report, limit: int | None = None) -> int:
    """Count the rows before `scan_filters`, stopping at `limit`."""
    rows = report.statement.with_only_columns(literal(1), maintain_column_froms=True).limit(limit)
    return int((await fetch_rows(db, select(func.count()).select_from(rows.subquery())))[0][0])


async def check_scan_size(db: AsyncSession, report: Report) -> None:
    check_scanned_row_count(await count_candidates(db, report, MAX_SCANNED_ROW_COUNT + 1))


def check_scanned_row_count(row_count: int) -> None:
    if row_count > MAX_SCANNED_ROW_COUNT:
        raise InvalidInputError(
            "scan_too_large",
            f"filtering or charting answers would scan more than {MAX_SCANNED_ROW_COUNT} rows; "
            "narrow dateFrom and dateTo",
        )


class RowReader:
    """Yields `columns` of the matching rows in order, with the SQL `extras` under their names."""

    def __init__(
        self,
        db: AsyncSession,
        report: Report,
        columns: Iterable[Column],
        extras: dict[str, Any] | None = None,
    ) -> None:
        self.db = db
        self.report = report
        self.zone = ZoneInfo(report.principal.timezone)
        self.names: dict[UUID, str] = {}
        self.predicates = [(item.column, item.build_predicate()) for item in report.scan_filters]
        self.filter_columns = dict.fromkeys(item.column for item in report.scan_filters)
        self.columns = [item for item in dict.fromkeys(columns) if item not in self.filter_columns]
        self.expressions = dict(extras or {})
        for column in (*self.filter_columns, *self.columns):
            if isinstance(column, AnswerColumn):
                self.expressions |= ANSWER_EXPRESSIONS
            else:
                self.expressions[column.key] = column.expression

    def build_statement(self, cursor: str | None) -> AnySelect:
        keyset = self.report.source.keyset
        selected = [item.label(f"c{index}") for index, item in enumerate(self.expressions.values())]
        statement = self.report.statement.with_only_columns(*selected, maintain_column_froms=True)
        if cursor:
            position, boundary = tuple_(*keyset.columns), keyset.decode_cursor(cursor)
            is_after = position < boundary if keyset.descending else position > boundary
            statement = statement.where(is_after)
        return statement.order_by(
            *(column.desc() if keyset.descending else column for column in keyset.columns)
        )

    async def iterate_batches(
        self, *, cursor: str | None = None, limit: int | None = None
    ) -> AsyncGenerator[Batch]:
        """`limit` applies before `scan_filters`. No batch is empty.

        The caller must not use the session until the iteration has ended or been closed.
        """
        connection = await self.db.connection()
        async with connection.stream(self.build_statement(cursor).limit(limit)) as result:
            rows = await result.fetchmany(BATCH_ROW_COUNT)
            while rows:
                batch = await self.convert_rows(rows)
                # PostgreSQL prepares the next batch while the caller processes this one.
                next_fetch = asyncio.create_task(result.fetchmany(BATCH_ROW_COUNT))
                try:
                    # Sends the fetch, and lets other requests run.
                    await asyncio.sleep(0)
                    if count_batch_rows(batch):
                        yield batch
                finally:
                    rows = await next_fetch

    async def convert_rows(self, rows: Sequence[AnyRow]) -> Batch:
        batch: Batch = dict(zip(self.expressions, zip(*rows, strict=True), strict=True))
        for column in self.filter_columns:
            batch[column.key] = await self.read_cells(column, batch)
        for column, is_match in self.predicates:
            matches = [is_match(cell) for cell in batch[column.key]]
            batch = {key: list(compress(cells, matches)) for key, cells in batch.items()}
        for column in self.columns:
            batch[column.key] = await self.read_cells(column, batch)
        return batch

    async def read_cells(self, column: Column, batch: Batch) -> Sequence[Any]:
        if isinstance(column, AnswerColumn):
            return await self.read_answers(column, batch)
        cells = batch[column.key]
        if column.type is ColumnType.DATE_TIME:
            return [cell and cell.astimezone(self.zone).isoformat("T", "seconds") for cell in cells]
        if column.type is ColumnType.DATE:
            return [cell and cell.isoformat() for cell in cells]
        return cells

    async def read_answers(self, column: AnswerColumn, batch: Batch) -> list[Any]:
        cells = column.read_cells(batch[VERSION], batch[ANSWERS])
        if not column.has_links:
            return cells
        ids = {value for value in flatten_cell(cells) if isinstance(value, UUID)}
        if new_ids := ids - self.names.keys():
            self.names |= await fetch_record_names(self.db, self.report.principal.org_id, new_ids)
        return [self.replace_ids(cell) for cell in cells]

    def replace_ids(self, cell: Any) -> Any:
        if isinstance(cell, list):
            return [self.replace_ids(item) for item in cell]
        return self.names.get(cell) if isinstance(cell, UUID) else cell


async def count_rows(db: AsyncSession, report: Report, limit: int | None = None) -> int:
    """Count the matching rows. With `limit`, counting may stop once it is reached."""
    if not report.scan_filters:
        return await count_candidates(db, report, limit)
    await check_scan_size(db, report)
    row_count = 0
    async with aclosing(RowReader(db, report, []).iterate_batches()) as batches:
        async for batch in batches:
            row_count += count_batch_rows(batch)
            if limit and row_count >= limit:
                break
    return row_count
