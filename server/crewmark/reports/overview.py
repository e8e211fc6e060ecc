"""The managers' overview. Each figure is the count of a report query that the app can open.

The figures of one source share one pass over its rows.
"""

from collections import Counter
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, and_, func, literal, select, true
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.actions.models import ActionStatus
from crewmark.api_keys.dependencies import Reader
from crewmark.core.clock import convert_to_utc
from crewmark.core.database import fetch_rows
from crewmark.reports.charts import Aggregation
from crewmark.reports.failed_items import list_top_failures
from crewmark.reports.filters import parse_filter
from crewmark.reports.rows import Report
from crewmark.reports.schemas import (
    ChartData,
    ChartSettings,
    DatePreset,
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


def match_options(column: str, *options: str) -> ReportFilter:
    return ReportFilter(column=column, operator=Operator.IN, value=list(options))


BY_DAY = ChartSettings(group_by="submittedAt")
HAS_FLAGS = ReportFilter(column="flaggedAnswers", operator=Operator.AT_LEAST, value=1)
IS_ACTIVE = ReportFilter(column="active", operator=Operator.EQUALS, value=True)
IS_COMPLIANT = match_options("compliance", ComplianceStatus.OK, ComplianceStatus.EXPIRING)
IS_DECIDED = ReportFilter(column="status", operator=Operator.NOT_IN, value=[OccurrenceStatus.DUE])
IS_ON_TIME = match_options("status", OccurrenceStatus.DONE)
IS_OPEN = match_options("status", ActionStatus.OPEN)


def build_figure(query: ReportQuery, counts: Counter[UUID]) -> OverviewFigure:
    by_site = {str(site_id): count for site_id, count in counts.items() if site_id and count}
    return OverviewFigure(
        query=query, count=counts.total(), counts_by_site=dict(sorted(by_site.items()))
    )


class OverviewBuilder:
    def __init__(
        self, db: AsyncSession, reader: Reader, date_preset: DatePreset, site_id: UUID | None
    ) -> None:
        self.db = db
        self.reader = reader
        self.timezone = reader.principal.timezone
        self.date_preset = date_preset
        self.site_filters = [match_options("site", str(site_id))] if site_id else []

    def build_query(
        self, source: str, *filters: ReportFilter, is_dated: bool = True
    ) -> ReportQuery:
        return ReportQuery(
            source=source,
            filters=[*self.site_filters, *filters],
            date_preset=self.date_preset if is_dated else None,
        )

    async def compute_figures(
        self, query: ReportQuery, *subsets: list[ReportFilter]
    ) -> list[OverviewFigure]:
        """One figure for each of `subsets`: the rows of `query` that also match its filters."""
        report = await prepare_report(self.db, self.reader, query)
        site_id = report.source.get_column("site").id_expression
        counts = []
        for filters in subsets:
            parsed = [parse_filter(report.source, item, "filters") for item in filters]
            conditions = [item.build_condition(self.timezone) for item in parsed]
            counts.append(func.count().filter(and_(true(), *conditions)))
        statement = report.statement.with_only_columns(site_id, *counts, maintain_column_froms=True)
        rows = await fetch_rows(self.db, statement.group_by(site_id))
        return [
            build_figure(
                query.model_copy(update={"filters": [*(query.filters or []), *filters]}),
                Counter({row[0]: row[index] for row in rows}),
            )
            for index, filters in enumerate(subsets, 1)
        ]

    async def count_submissions(self, report: Report) -> tuple[Counter[UUID], ChartData]:
        """Return the counts by site, and the chart by day."""
        days = report.period.list_days()
        day_starts = [convert_to_utc(day, self.timezone) for day in days]
        # Searching the days' start times is much faster than converting each row to local time.
        day_number = func.width_bucket(
            report.source.get_column(BY_DAY.group_by).expression,
            literal(day_starts, ARRAY(DateTime(timezone=True))),
        ).label("day_number")
        site_id = report.source.get_column("site").id_expression.label("site_id")
        cells = (
            report.statement.with_only_columns(
                site_id, day_number, func.count().label("row_count"), maintain_column_froms=True
            )
            .group_by(site_id, day_number)
            .subquery()
        )
        keys = (cells.c.site_id, cells.c.day_number)
        totals = select(*keys, func.sum(cells.c.row_count)).group_by(func.grouping_sets(*keys))
        site_counts: Counter[UUID] = Counter()
        daily_counts = Aggregation(report.source, BY_DAY)
        for row_site_id, number, total in await fetch_rows(self.db, totals):
            if number is None:
                site_counts[row_site_id] = int(total)
            else:
                daily_counts.add_values([days[number - 1]], None, int(total), int(total))
        return site_counts, daily_counts.build_chart(report.period)

    async def list_failed_items(self, submissions: Report) -> list[FailedItem]:
        items = []
        for form, column, count in await list_top_failures(self.db, submissions):
            is_flagged = match_options(column.key, *column.flagged_options)
            query = self.build_query(str(form.id), is_flagged, HAS_FLAGS)
            query.columns = ["submittedAt", "submittedBy", "site", column.key, "score", "status"]
            label = column.label or ""
            items.append(FailedItem(form_title=form.title, label=label, count=count, query=query))
        return items

    async def build_overview(self) -> ReportOverview:
        query = self.build_query(Entity.SUBMISSIONS).model_copy(update={"chart": BY_DAY})
        submissions = await prepare_report(self.db, self.reader, query)
        site_counts, chart = await self.count_submissions(submissions)
        scheduled, scheduled_on_time = await self.compute_figures(
            self.build_query(Entity.SCHEDULED_FORMS), [IS_DECIDED], [IS_ON_TIME]
        )
        (open_actions,) = await self.compute_figures(
            self.build_query(Entity.ACTIONS, IS_OPEN, is_dated=False), []
        )
        employees, compliant_employees = await self.compute_figures(
            self.build_query(Entity.EMPLOYEES, IS_ACTIVE, is_dated=False), [], [IS_COMPLIANT]
        )
        return ReportOverview(
            date_from=submissions.period.first_day,
            date_to=submissions.period.last_day,
            submissions=build_figure(query, site_counts),
            submissions_chart=chart,
            scheduled=scheduled,
            scheduled_on_time=scheduled_on_time,
            open_actions=open_actions,
            employees=employees,
            compliant_employees=compliant_employees,
            failed_items=await self.list_failed_items(submissions),
        )
