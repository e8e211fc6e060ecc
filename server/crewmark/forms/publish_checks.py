"""Refuses to publish a form that could not be completed.

Problems are keyed by field key, or by `settings.<name>`, which no field key can equal.
"""

from collections import ChainMap
from collections.abc import Iterator, Mapping, Sequence

from crewmark.core.errors import InvalidInputError
from crewmark.core.principal import Role
from crewmark.forms.definition import (
    Condition,
    ConditionOperator,
    FieldType,
    FormDefinition,
    FormField,
    RowField,
    Trigger,
    TriggerEvent,
    iterate_fields,
)
from crewmark.forms.value_rules import VALUE_CHECKS, check_date, is_number

EQUALITY_OPERATORS = {ConditionOperator.EQUALS, ConditionOperator.NOT_EQUALS}
ORDER_OPERATORS = {ConditionOperator.GREATER_THAN, ConditionOperator.LESS_THAN}
# `isNotEmpty` applies to every type.
COMPARISON_OPERATORS = {
    FieldType.TEXT: EQUALITY_OPERATORS | {ConditionOperator.CONTAINS},
    FieldType.CHOICE: EQUALITY_OPERATORS | {ConditionOperator.CONTAINS},
    FieldType.NUMBER: EQUALITY_OPERATORS | ORDER_OPERATORS,
    FieldType.DATE: EQUALITY_OPERATORS | ORDER_OPERATORS,
    FieldType.CHECKBOX: EQUALITY_OPERATORS,
    FieldType.RECORD_LINK: EQUALITY_OPERATORS,
}


def find_option_problem(field: RowField) -> str | None:
    if not field.options:
        return "no_options"
    options = set(field.options)
    if len(options) < len(field.options):
        return "duplicate_options"
    marked_options = [*(field.flagged_options or []), *(field.unscored_options or [])]
    return None if options.issuperset(marked_options) else "unknown_marked_option"


def find_field_problem(field: RowField) -> str | None:
    children = (field.fields if isinstance(field, FormField) else None) or []
    if not field.label and field.type is not FieldType.PAGE:
        return "no_label"
    if field.min is not None and field.max is not None and field.min > field.max:
        return "min_above_max"
    if field.type is FieldType.GROUP:
        return None if any(child.type in VALUE_CHECKS for child in children) else "empty_group"
    if children:
        return "children_outside_group"
    if field.type is FieldType.RECORD_LINK and field.link_entity is None:
        return "no_link_entity"
    return find_option_problem(field) if field.type is FieldType.CHOICE else None


def is_comparison_value(source: RowField, value: bool | float | str | None) -> bool:
    match source.type:
        case FieldType.NUMBER:
            return is_number(value)
        case FieldType.CHECKBOX:
            return isinstance(value, bool)
        case FieldType.DATE:
            return check_date(source, value) is None
        case _:
            return isinstance(value, str) and value != ""


def find_condition_problem(
    condition: Condition | None, earlier_fields: Mapping[str, RowField]
) -> str | None:
    if condition is None:
        return None
    source = earlier_fields.get(condition.field_key)
    if source is None or source.type in (FieldType.PAGE, FieldType.INSTRUCTION):
        return "condition_field_missing"
    if condition.operator is ConditionOperator.IS_NOT_EMPTY:
        return None
    is_supported = condition.operator in COMPARISON_OPERATORS.get(source.type, ())
    if not is_supported or not is_comparison_value(source, condition.value):
        return "condition_incomplete"
    if source.type is FieldType.CHOICE and condition.value not in (source.options or []):
        return "condition_option_missing"
    return None


def iterate_field_problems(
    fields: Sequence[RowField], outer_fields: Mapping[str, RowField] | None = None
) -> Iterator[tuple[str, str]]:
    """`outer_fields` holds the fields before the enclosing group, and is None at the top level."""
    earlier_fields: ChainMap[str, RowField] = ChainMap({}, dict(outer_fields or {}))
    for field in fields:
        if outer_fields is not None and field.type in (FieldType.GROUP, FieldType.PAGE):
            yield field.key, "not_allowed_in_group"
        elif problem := (
            find_field_problem(field) or find_condition_problem(field.visible_when, earlier_fields)
        ):
            yield field.key, problem
        if isinstance(field, FormField) and field.fields:
            yield from iterate_field_problems(field.fields, earlier_fields)
        earlier_fields[field.key] = field


def find_trigger_problem(trigger: Trigger, questions: Mapping[str, RowField]) -> str | None:
    if trigger.on_event is not TriggerEvent.FIELD_VALUE:
        return None
    source = questions.get(trigger.field_key or "")
    if source is None:
        return "trigger_field_missing"
    # Without `equals`, any answer meets the trigger.
    if source.type is FieldType.CHOICE and trigger.equals:
        return None if trigger.equals in (source.options or []) else "trigger_value_missing"
    return None


def iterate_setting_problems(definition: FormDefinition) -> Iterator[tuple[str, str]]:
    questions = {
        field.key: field
        for field in iterate_fields(definition.fields)
        if field.type in VALUE_CHECKS
    }
    if not questions:
        yield "settings.fields", "no_questions"
    if not definition.audience_roles:
        yield "settings.audienceRoles", "empty_audience"
    if Role.CLIENT in definition.audience_roles:
        yield "settings.audienceRoles", "client_in_audience"
    if definition.client_signoff and definition.confidential:
        yield "settings.clientSignoff", "confidential_signoff"
    for index, trigger in enumerate(definition.triggers):
        if problem := find_trigger_problem(trigger, questions):
            yield f"settings.triggers.{index}", problem


def check_publishable(definition: FormDefinition) -> None:
    problems = dict(
        [*iterate_field_problems(definition.fields), *iterate_setting_problems(definition)]
    )
    if problems:
        raise InvalidInputError(
            "form_incomplete", f"cannot publish: {', '.join(problems)}", fields=problems
        )
