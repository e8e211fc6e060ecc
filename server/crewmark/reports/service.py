"""Validates and runs a report query."""

from contextlib import aclosing
from typing import Any

from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.api_keys.dependencies import Reader
from crewmark.core.pagination import PageRequest
from crewmark.core.principal import Principal
from crewmark.reports.charts import Aggregation
from crewmark.reports.columns import Source
from crewmark.reports.date_ranges import Period, resolve_period
from crewmark.reports.filters import parse_filter
from crewmark.reports.rows import Report, RowReader, check_scan_size, count_rows
from crewmark.reports.schemas import ReportQuery, ReportResult, ReportRow
from crewmark.reports.sources.catalogue import load_source

TARGET_TYPE, TARGET_ID = "_target_type", "_target_id"


def build_report(principal: Principal, source: Source, query: ReportQuery) -> Report:
    period = resolve_period(query, principal.timezone)
    filters = [
        parse_filter(source, body, f"filters.{index}")
        for index, body in enumerate(query.filters or [])
    ]
    conditions = [
        item.build_condition(principal.timezone) for item in filters if not item.column.is_encrypted
    ]
    if source.date_column:
        date_column = source.get_column(source.date_column)
        conditions += period.build_conditions(date_column, principal.timezone)
    columns = [source.get_column(key) for key in dict.fromkeys(query.columns or [])]
    return Report(
        principal=principal,
        source=source,
        period=period,
        columns=columns or source.columns,
        statement=source.statement.where(*conditions),
        scan_filters=[item for item in filters if item.column.is_encrypted],
    )


async def prepare_report(db: AsyncSession, reader: Reader, query: ReportQuery) -> Report:
    return build_report(reader.principal, await load_source(db, reader, query.source), query)


async def fetch_report_page(
    db: AsyncSession, report: Report, paging: PageRequest
) -> tuple[list[ReportRow], str | None]:
    source = report.source
    sort_keys = {f"_sort_{index}": column for index, column in enumerate(source.keyset.columns)}
    extras = {TARGET_TYPE: source.target_type, TARGET_ID: source.target_id, **sort_keys}
    batches = RowReader(db, report, report.columns, extras).iterate_batches(
        cursor=paging.cursor, limit=None if report.scan_filters else paging.limit + 1
    )
    records: list[dict[str, Any]] = []
    async with aclosing(batches):
        async for batch in batches:
            records += (
                dict(zip(batch, cells, strict=True)) for cells in zip(*batch.values(), strict=True)
            )
            if len(records) > paging.limit:
                break
    rows = [
        ReportRow(
            target_type=record[TARGET_ID] and record[TARGET_TYPE],
            target_id=record[TARGET_ID],
            values={column.key: record[column.key] for column in report.columns},
        )
        for record in records[: paging.limit]
    ]
    if len(records) <= paging.limit:
        return rows, None
    last_record = records[paging.limit - 1]
    return rows, source.keyset.encode_cursor(tuple(last_record[key] for key in sort_keys))


async def run_report(
    db: AsyncSession, reader: Reader, query: ReportQuery, paging: PageRequest
) -> ReportResult:
    report = await prepare_report(db, reader, query)
    row_count, chart = None, None
    if paging.cursor:
        if report.scan_filters:
            await check_scan_size(db, report)
    elif query.chart:
        aggregation = Aggregation(report.source, query.chart)
        await aggregation.aggregate_rows(db, report)
        is_date_column = query.chart.group_by == report.source.date_column
        chart = aggregation.build_chart(report.period if is_date_column else Period(None, None))
        row_count = aggregation.row_count
    else:
        row_count = await count_rows(db, report)
    rows, next_cursor = (
        ([], None) if row_count == 0 else await fetch_report_page(db, report, paging)
    )
    return ReportResult(row_count=row_count, chart=chart, rows=rows, next_cursor=next_cursor)
