"""Filters, as SQL conditions for plain columns and as predicates for encrypted ones.

Both forms agree: text ignores case, a date and time compares by its day, and a negated operator
matches exactly the rows that its positive operator does not, blank cells included.
"""

import operator
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from pydantic import FiniteFloat, StrictBool, TypeAdapter, ValidationError
from sqlalchemy import ColumnElement, Float, cast, func

from crewmark.core.errors import InvalidInputError
from crewmark.core.schemas import CalendarDate, Line
from crewmark.reports.columns import DATE_TYPES, Column, Source, flatten_cell
from crewmark.reports.schemas import ColumnType, ReportFilter
from crewmark.reports.schemas import FilterOperator as Operator

ISO_DATE_LENGTH = len("YYYY-MM-DD")
BLANK_OPERATORS = [Operator.IS_EMPTY, Operator.IS_NOT_EMPTY]
EQUALITY_OPERATORS = [Operator.EQUALS, Operator.NOT_EQUALS, *BLANK_OPERATORS]
SET_OPERATORS = [Operator.IN, Operator.NOT_IN]
ORDER_OPERATORS = [Operator.AT_LEAST, Operator.AT_MOST, Operator.GREATER_THAN, Operator.LESS_THAN]
OPERATORS = {
    ColumnType.TEXT: [Operator.CONTAINS, *EQUALITY_OPERATORS],
    ColumnType.BOOLEAN: EQUALITY_OPERATORS,
    **dict.fromkeys((ColumnType.NUMBER, *DATE_TYPES), ORDER_OPERATORS + EQUALITY_OPERATORS),
    **dict.fromkeys(
        (ColumnType.CHOICE, ColumnType.ENUM, ColumnType.SITE, ColumnType.FORM),
        SET_OPERATORS + EQUALITY_OPERATORS,
    ),
}
NEGATIONS = {
    Operator.NOT_EQUALS: Operator.EQUALS,
    Operator.NOT_IN: Operator.IN,
    Operator.IS_EMPTY: Operator.IS_NOT_EMPTY,
}
COMPARISONS: dict[Operator, Callable[[Any, Any], Any]] = {
    Operator.EQUALS: operator.eq,
    Operator.GREATER_THAN: operator.gt,
    Operator.LESS_THAN: operator.lt,
    Operator.AT_LEAST: operator.ge,
    Operator.AT_MOST: operator.le,
    Operator.CONTAINS: operator.contains,
    Operator.IN: lambda value, options: value in options,
    Operator.IS_NOT_EMPTY: lambda _value, _operand: True,
}
VALUE_ADAPTERS: dict[ColumnType, TypeAdapter[Any]] = {
    ColumnType.NUMBER: TypeAdapter(FiniteFloat),
    ColumnType.BOOLEAN: TypeAdapter(StrictBool),
    **dict.fromkeys((ColumnType.TEXT, ColumnType.CHOICE, ColumnType.ENUM), TypeAdapter(Line)),
    **dict.fromkeys(DATE_TYPES, TypeAdapter(CalendarDate)),
    **dict.fromkeys((ColumnType.SITE, ColumnType.FORM), TypeAdapter(UUID)),
}


@dataclass(frozen=True)
class Filter:
    column: Column
    operator: Operator
    """Never one of NEGATIONS."""
    operand: Any
    is_negated: bool

    def build_condition(self, timezone: str) -> ColumnElement[bool]:
        value, is_text = self.column.build_comparable(timezone), self.column.type is ColumnType.TEXT
        condition: ColumnElement[bool]
        if self.operator is Operator.IS_NOT_EMPTY:
            condition = value != "" if is_text else value.is_not(None)
        elif self.operator is Operator.IN:
            condition = value.in_(self.operand)
        elif self.operator is Operator.CONTAINS:
            condition = value.icontains(self.operand, autoescape=True)
        elif is_text:
            condition = func.lower(value) == func.lower(self.operand)
        else:
            is_number = self.column.type is ColumnType.NUMBER
            compare = COMPARISONS[self.operator]
            condition = compare(cast(value, Float) if is_number else value, self.operand)
        return condition.is_not(True) if self.is_negated else condition

    def build_predicate(self) -> Callable[[Any], bool]:
        """A cell with several values matches when any of them does."""
        compare, normalise = COMPARISONS[self.operator], self.normalise_value
        operand = normalise(self.operand)
        return lambda cell: (
            self.is_negated
            != any(compare(normalise(value), operand) for value in flatten_cell(cell))
        )

    def normalise_value(self, value: Any) -> Any:
        if self.column.type is ColumnType.TEXT:
            return str(value).lower()
        return str(value)[:ISO_DATE_LENGTH] if self.column.type in DATE_TYPES else value


def parse_operand(column: Column, body: ReportFilter) -> Any:
    adapter = VALUE_ADAPTERS[column.type]
    if body.operator in BLANK_OPERATORS:
        return None
    if body.operator not in SET_OPERATORS:
        return adapter.validate_python(body.value)
    values = body.value if isinstance(body.value, list) else [body.value]
    return [adapter.validate_python(value) for value in values]


def parse_filter(source: Source, body: ReportFilter, path: str) -> Filter:
    column = source.get_column(body.column, f"{path}.column")
    subject = f"{column.type} column {column.key!r}"
    if body.operator not in OPERATORS[column.type]:
        message = f"{path}: operator '{body.operator}' does not apply to {subject}"
        raise InvalidInputError("invalid_filter", message, fields={f"{path}.operator": "invalid"})
    try:
        operand = parse_operand(column, body)
    except ValidationError as error:
        message = f"{path}: value is not valid for {subject}"
        raise InvalidInputError(
            "invalid_filter", message, fields={f"{path}.value": "invalid"}
        ) from error
    positive = NEGATIONS.get(body.operator, body.operator)
    return Filter(column, positive, operand, is_negated=body.operator in NEGATIONS)
