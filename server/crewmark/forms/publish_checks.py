"""Refuses to publish a form that could not be completed."""

from crewmark.core.errors import InvalidInputError
from crewmark.forms.definition import FieldType, FormDefinition, RowField, iterate_fields
from crewmark.forms.value_rules import VALUE_CHECKS


def find_field_problem(field: RowField) -> str | None:
    if not field.label and field.type is not FieldType.PAGE:
        return "no_label"
    if field.type is FieldType.CHOICE and not field.options:
        return "no_options"
    if field.min is not None and field.max is not None and field.min > field.max:
        return "min_above_max"
    return None


def check_publishable(definition: FormDefinition) -> None:
    fields = list(iterate_fields(definition.fields))
    problems = {field.key: problem for field in fields if (problem := find_field_problem(field))}
    if not any(field.type in VALUE_CHECKS for field in fields):
        problems["fields"] = "no_questions"
    if problems:
        raise InvalidInputError(
            "form_incomplete", f"cannot publish: {', '.join(problems)}", fields=problems
        )
