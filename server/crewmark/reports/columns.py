"""What a report can read: a source and its columns."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Any

from sqlalchemy import ColumnElement, Date, Select, String, cast, func, literal, select, type_coerce
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import aliased
from sqlmodel import col

from crewmark.core.errors import InvalidInputError
from crewmark.core.pagination import Keyset
from crewmark.core.principal import Principal
from crewmark.forms.evaluation import Answers
from crewmark.organisations.models import Site
from crewmark.reports.schemas import ColumnType

AnySelect = Select[*tuple[Any, ...]]
AnswerReader = Callable[[Answers], Any]
DATE_TYPES = (ColumnType.DATE, ColumnType.DATE_TIME)


@dataclass(frozen=True, eq=False)
class Column:
    key: str
    type: ColumnType
    expression: Any = None
    id_expression: Any = None
    """What a site or form column filters and groups on."""
    is_encrypted: bool = False
    """SQL cannot read the values, so filters and charts scan the rows."""
    label: str | None = None
    unit: str | None = None
    options: Sequence[str] = ()
    flagged_options: Sequence[str] = ()
    unscored_options: Sequence[str] = ()
    group_key: str | None = None
    """The repeating group whose rows the cells list."""

    @property
    def is_repeated(self) -> bool:
        return self.group_key is not None

    @property
    def is_groupable(self) -> bool:
        return self.type not in (ColumnType.TEXT, ColumnType.NUMBER)

    def build_comparable(self, timezone: str) -> ColumnElement[Any]:
        """The SQL value that filters compare and charts group: an instant becomes its day."""
        if self.type is ColumnType.DATE_TIME:
            return cast(func.timezone(timezone, self.expression), Date)
        comparable: ColumnElement[Any] = (
            self.expression if self.id_expression is None else self.id_expression
        )
        return comparable


@dataclass(frozen=True, eq=False, kw_only=True)
class AnswerColumn(Column):
    field_key: str
    readers: dict[int, AnswerReader] = field(default_factory=dict)
    """By form version. Empty when every version stores the cell value under `field_key`."""
    has_links: bool = False

    @property
    def is_groupable(self) -> bool:
        return self.has_links or super().is_groupable

    def read_cells(self, versions: Sequence[int], answer_maps: Sequence[Answers]) -> list[Any]:
        """One cell per submission. A record link's cell is still its id."""
        key, readers = self.field_key, self.readers
        if not readers:
            return [answers.get(key) for answers in answer_maps]
        return [
            readers[version](answers) if version in readers else None
            for version, answers in zip(versions, answer_maps, strict=True)
        ]


@dataclass(frozen=True, kw_only=True)
class Source:
    statement: AnySelect
    """The visible rows. Name lookups are outer joins, which PostgreSQL drops when unused."""
    columns: list[Column]
    keyset: Keyset
    target_type: Any
    target_id: Any
    """With `target_type`, the SQL expressions of the record that a row opens."""
    date_column: str | None = None
    title: str | None = None

    def get_column(self, key: str, path: str = "columns") -> Column:
        """`path` is the request field that an error names."""
        for column in self.columns:
            if column.key == key:
                return column
        raise InvalidInputError(
            "unknown_column", f"{path}: unknown column {key!r}", fields={path: "unknown_column"}
        )


def build_enum_column(key: str, expression: Any, members: type[StrEnum] | list[str]) -> Column:
    options = [str(member) for member in members]
    return Column(key, ColumnType.ENUM, type_coerce(expression, String), options=options)


def build_site_column(site_id: Any) -> Column:
    """The source's statement must join `Site` on `site_id`."""
    return Column("site", ColumnType.SITE, Site.name, id_expression=site_id)


def join_site_names(principal: Principal, site_ids: Any) -> ColumnElement[Any]:
    """The names of the visible sites in the SQL array `site_ids`, as one text."""
    site = aliased(Site)
    return (
        select(func.string_agg(site.name, aggregate_order_by(literal("; "), col(site.name))))
        .where(col(site.id) == func.any(site_ids), principal.match_sites(site.id))
        .correlate_except(site)
        .scalar_subquery()
    )


def flatten_cell(cell: Any) -> list[Any]:
    """A cell's non-blank values: several for a multiple choice or a repeating group."""
    if isinstance(cell, list):
        return [value for item in cell for value in flatten_cell(item)]
    return [] if cell is None or cell == "" else [cell]
