"""The managers' overview. Each figure is the count of a report query that the app can open."""

from collections import Counter
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.actions.models import ActionStatus
from crewmark.api_keys.dependencies import Reader
from crewmark.reports.charts import Aggregation
from crewmark.reports.columns import Column, flatten_cell
from crewmark.reports.date_ranges import resolve_period
from crewmark.reports.rows import RowReader, check_scan_size
from crewmark.reports.schemas import (
    ChartSettings,
    ColumnType,
    DateRange,
    Entity,
    FailedItem,
    OverviewFigure,
    ReportFilter,
    ReportOverview,
    ReportQuery,
)
from crewmark.reports.schemas import FilterOperator as Operator
from crewmark.reports.service import prepare_report
from crewmark.roster.compliance import ComplianceStatus
from crewmark.schedules.schemas import OccurrenceStatus

MAX_FAILED_ITEM_COUNT = 5
BY_DAY = ChartSettings(group_by="submittedAt")
HAS_FLAGS = ReportFilter(column="flaggedAnswers", operator=Operator.AT_LEAST, value=1)
IS_ACTIVE = ReportFilter(column="active", operator=Operator.EQUALS, value=True)


def match_options(column: str, *options: str) -> ReportFilter:
    return ReportFilter(column=column, operator=Operator.IN, value=list(options))


class OverviewBuilder:
    def __init__(
        self, db: AsyncSession, reader: Reader, date_range: DateRange, site_id: UUID | None
    ) -> None:
        self.db = db
        self.reader = reader
        self.period = resolve_period(date_range, reader.principal.timezone)
        self.date_range = date_range.model_dump(include=set(DateRange.model_fields))
        self.site_filters = [match_options("site", str(site_id))] if site_id else []

    def build_query(
        self, source: str, *filters: ReportFilter, is_dated: bool = True
    ) -> ReportQuery:
        date_range = self.date_range if is_dated else {}
        return ReportQuery(source=source, filters=[*self.site_filters, *filters], **date_range)

    async def aggregate_query(self, query: ReportQuery, group_by: str) -> Aggregation:
        report = await prepare_report(self.db, self.reader, query)
        aggregation = Aggregation(report.source, ChartSettings(group_by=group_by))
        await aggregation.aggregate_rows(self.db, report)
        return aggregation

    async def compute_figure(self, query: ReportQuery) -> OverviewFigure:
        aggregation = await self.aggregate_query(query, "site")
        counts = {key: total.value_count for key, total in aggregation.totals.items() if key}
        return OverviewFigure(query=query, count=aggregation.row_count, counts_by_site=counts)

    async def count_form_failures(self, form_id: str) -> list[FailedItem]:
        """Count the submissions with a flagged option, for each choice field of the form."""
        report = await prepare_report(self.db, self.reader, self.build_query(form_id, HAS_FLAGS))
        columns = [
            column
            for column in report.source.columns
            if column.flagged_options and column.type is ColumnType.CHOICE
        ]
        if not columns:
            return []
        await check_scan_size(self.db, report)
        counts: Counter[Column] = Counter()
        async for batch in RowReader(self.db, report, columns).iterate_batches():
            for column in columns:
                flagged = set(column.flagged_options)
                cells = batch[column.key]
                counts[column] += sum(not flagged.isdisjoint(flatten_cell(cell)) for cell in cells)
        items = []
        for column, count in (+counts).most_common(MAX_FAILED_ITEM_COUNT):
            is_flagged = match_options(column.key, *column.flagged_options)
            query = self.build_query(form_id, is_flagged, HAS_FLAGS)
            query.columns = ["submittedAt", "submittedBy", "site", column.key, "score", "status"]
            title, label = report.source.title or "", column.label or ""
            items.append(FailedItem(form_title=title, label=label, count=count, query=query))
        return items

    async def list_failed_items(self) -> list[FailedItem]:
        forms = await self.aggregate_query(self.build_query(Entity.SUBMISSIONS, HAS_FLAGS), "form")
        items: list[FailedItem] = []
        for form_id, total in sorted(forms.totals.items(), key=lambda pair: -pair[1].value_count):
            # No field of this or a later form can have failed more often than the last item.
            if len(items) == MAX_FAILED_ITEM_COUNT and total.value_count <= items[-1].count:
                break
            items += await self.count_form_failures(str(form_id))
            items = sorted(items, key=lambda item: (-item.count, item.label))
            del items[MAX_FAILED_ITEM_COUNT:]
        return items

    async def build_overview(self) -> ReportOverview:
        submissions = self.build_query(Entity.SUBMISSIONS).model_copy(update={"chart": BY_DAY})
        daily_counts = await self.aggregate_query(submissions, BY_DAY.group_by)
        is_decided = ReportFilter(
            column="status", operator=Operator.NOT_IN, value=[OccurrenceStatus.DUE]
        )
        is_open = match_options("status", ActionStatus.OPEN)
        is_compliant = match_options("compliance", ComplianceStatus.OK, ComplianceStatus.EXPIRING)
        queries = {
            "submissions": submissions,
            "scheduled": self.build_query(Entity.SCHEDULED_FORMS, is_decided),
            "scheduled_on_time": self.build_query(
                Entity.SCHEDULED_FORMS, match_options("status", OccurrenceStatus.DONE)
            ),
            "open_actions": self.build_query(Entity.ACTIONS, is_open, is_dated=False),
            "employees": self.build_query(Entity.EMPLOYEES, IS_ACTIVE, is_dated=False),
            "compliant_employees": self.build_query(
                Entity.EMPLOYEES, IS_ACTIVE, is_compliant, is_dated=False
            ),
        }
        return ReportOverview(
            date_from=self.period.first_day,
            date_to=self.period.last_day,
            submissions_chart=daily_counts.build_chart(self.period),
            failed_items=await self.list_failed_items(),
            **{name: await self.compute_figure(query) for name, query in queries.items()},
        )
