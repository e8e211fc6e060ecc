"""One column per field key, across all versions of a form."""

from collections import defaultdict
from collections.abc import Callable, Collection, Iterator
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from crewmark.forms.definition import DateMode, FieldType, FormDefinition, RowField
from crewmark.forms.evaluation import Answers
from crewmark.reports.columns import AnswerColumn
from crewmark.reports.schemas import ColumnType

COLUMN_TYPES = {
    FieldType.TEXT: ColumnType.TEXT,
    FieldType.NUMBER: ColumnType.NUMBER,
    FieldType.CHOICE: ColumnType.CHOICE,
    FieldType.CHECKBOX: ColumnType.BOOLEAN,
    FieldType.PHOTO: ColumnType.NUMBER,
    FieldType.VIDEO: ColumnType.BOOLEAN,
    FieldType.SIGNATURE: ColumnType.BOOLEAN,
    FieldType.FILE: ColumnType.BOOLEAN,
    FieldType.GPS: ColumnType.TEXT,
    FieldType.RECORD_LINK: ColumnType.TEXT,
    FieldType.GROUP: ColumnType.NUMBER,
}
DATE_COLUMN_TYPES = {
    DateMode.DATE: ColumnType.DATE,
    DateMode.DATE_TIME: ColumnType.DATE_TIME,
    DateMode.TIME: ColumnType.TEXT,
}
# Other answers are their own cell value. The row reader replaces each UUID with a name.
CONVERTERS: dict[FieldType, Callable[[Any], Any]] = {
    FieldType.PHOTO: len,
    FieldType.GROUP: len,
    FieldType.VIDEO: bool,
    FieldType.SIGNATURE: bool,
    FieldType.FILE: bool,
    FieldType.GPS: lambda fix: f"{fix['lat']:.6f}, {fix['lng']:.6f}",
    FieldType.RECORD_LINK: UUID,
}
# A column that counts or confirms attachments reads an unanswered field as none attached.
BLANK_VALUES: dict[FieldType, int | bool] = {
    FieldType.PHOTO: 0,
    FieldType.GROUP: 0,
    FieldType.VIDEO: False,
    FieldType.SIGNATURE: False,
    FieldType.FILE: False,
}


@dataclass(frozen=True)
class VersionedField:
    version: int
    field: RowField
    group: RowField | None

    def get_column_type(self) -> ColumnType:
        if self.field.type is FieldType.DATE:
            return DATE_COLUMN_TYPES[self.field.date_mode]
        return COLUMN_TYPES[self.field.type]

    def get_label(self) -> str:
        return f"{self.group.label}: {self.field.label}" if self.group else self.field.label

    def read_value(self, answers: Answers) -> Any:
        value = answers.get(self.field.key)
        convert = CONVERTERS.get(self.field.type)
        if value is None:
            return BLANK_VALUES.get(self.field.type)
        return convert(value) if convert else value

    def read_cell(self, answers: Answers) -> Any:
        if self.group is None:
            return self.read_value(answers)
        return [self.read_value(row) for row in answers.get(self.group.key, [])] or None


def iterate_versioned_fields(version: int, definition: FormDefinition) -> Iterator[VersionedField]:
    for field in definition.fields:
        yield VersionedField(version, field, None)
        if field.type is FieldType.GROUP:
            yield from (VersionedField(version, child, field) for child in field.fields or [])


def index_options(fields: list[RowField]) -> dict[str, RowField]:
    """Maps each option to the first of `fields` that offers it."""
    fields_by_option: dict[str, RowField] = {}
    for field in fields:
        for option in field.options or []:
            fields_by_option.setdefault(option, field)
    return fields_by_option


def build_answer_column(key: str, history: list[VersionedField]) -> AnswerColumn:
    """`history` is newest first. A key whose type differs between versions is a text column.

    An option is flagged or unscored as in the latest version that offers it.
    """
    fields = [item.field for item in history]
    column_types = {item.get_column_type() for item in history}
    group_key = next((item.group.key for item in history if item.group), None)
    needs_readers = group_key or any(field.type in CONVERTERS for field in fields)
    options = index_options(fields)
    units = {field.unit for field in fields if field.unit}
    return AnswerColumn(
        key,
        column_types.pop() if len(column_types) == 1 else ColumnType.TEXT,
        is_encrypted=True,
        label=history[0].get_label(),
        unit=fields[0].unit if len(units) == 1 else None,
        options=list(options),
        flagged_options=[
            option for option, field in options.items() if option in (field.flagged_options or [])
        ],
        unscored_options=[
            option for option, field in options.items() if option in (field.unscored_options or [])
        ],
        group_key=group_key,
        field_key=fields[0].key,
        readers={item.version: item.read_cell for item in history} if needs_readers else {},
        has_links=any(field.type is FieldType.RECORD_LINK for field in fields),
    )


def build_answer_columns(
    definitions: dict[int, FormDefinition], reserved_keys: Collection[str]
) -> list[AnswerColumn]:
    """The latest version's fields in form order, then the removed ones.

    A column's key is its field key, or `answers.<key>` when that is one of `reserved_keys`.
    """
    histories: dict[str, list[VersionedField]] = defaultdict(list)
    for version in sorted(definitions, reverse=True):
        for item in iterate_versioned_fields(version, definitions[version]):
            if item.field.type not in (FieldType.PAGE, FieldType.INSTRUCTION):
                histories[item.field.key].append(item)
    return [
        build_answer_column(f"answers.{key}" if key in reserved_keys else key, history)
        for key, history in histories.items()
    ]
