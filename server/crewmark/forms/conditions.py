"""Evaluation of `visibleWhen`."""

from collections.abc import Mapping
from typing import Any

from crewmark.forms.definition import Condition, ConditionOperator
from crewmark.forms.value_rules import is_number


def is_blank(value: Any) -> bool:
    """`0` and `False` are answers."""
    return value is None or value == [] or (isinstance(value, str) and not value.strip())


def is_equal(answer: Any, expected: Any) -> bool:
    if isinstance(answer, list):
        return answer == [expected]
    return isinstance(answer, bool) == isinstance(expected, bool) and bool(answer == expected)


def is_comparable(answer: Any, expected: Any) -> bool:
    """Numbers compare by value; ISO dates and times compare as strings."""
    are_strings = isinstance(answer, str) and isinstance(expected, str)
    return are_strings or (is_number(answer) and is_number(expected))


def is_condition_met(condition: Condition | None, answers: Mapping[str, Any]) -> bool:
    """A blank or hidden answer meets no condition, `notEquals` included."""
    if condition is None:
        return True
    answer, expected = answers.get(condition.field_key), condition.value
    if answer is None or is_blank(answer):
        return False
    match condition.operator:
        case ConditionOperator.IS_NOT_EMPTY:
            return True
        case ConditionOperator.EQUALS:
            return is_equal(answer, expected)
        case ConditionOperator.NOT_EQUALS:
            return not is_equal(answer, expected)
        case ConditionOperator.CONTAINS:
            if isinstance(answer, str) and isinstance(expected, str):
                return expected.lower() in answer.lower()
            return isinstance(answer, list) and expected in answer
        case ConditionOperator.GREATER_THAN:
            return is_comparable(answer, expected) and answer > expected
        case ConditionOperator.LESS_THAN:
            return is_comparable(answer, expected) and answer < expected
