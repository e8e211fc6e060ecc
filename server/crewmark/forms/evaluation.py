"""Visibility, validation and score of a set of answers.

The app implements the same rules in `lib/forms`; both run `tests/form-rule-cases.json`.
"""

from collections import ChainMap
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any, NamedTuple

from crewmark.forms.conditions import is_blank, is_condition_met
from crewmark.forms.definition import FieldType, FormField, RowField
from crewmark.forms.value_rules import VALUE_CHECKS

MAX_GROUP_ROW_COUNT = 200

Answers = dict[str, Any]


class AnswerEntry(NamedTuple):
    """A valid answer. `path` is `key`, or `group.index.key` inside a repeating group."""

    path: str
    field: RowField
    value: Any


@dataclass(frozen=True)
class Evaluation:
    answers: Answers
    """The input without blank answers and the answers of hidden fields."""
    violations: dict[str, str]
    entries: list[AnswerEntry]
    flagged_paths: list[str]
    score: float | None
    """The percentage of scored answers that are not flagged; None without scored answers."""


def get_selected_options(entry: AnswerEntry) -> list[str]:
    if entry.field.type is not FieldType.CHOICE:
        return []
    return entry.value if entry.field.multiple else [entry.value]


def is_flagged(entry: AnswerEntry) -> bool:
    flagged_options = entry.field.flagged_options or []
    return any(option in flagged_options for option in get_selected_options(entry))


def is_scored(entry: AnswerEntry) -> bool:
    """Only a choice that has a flagged option can fail, so only such a choice is scored."""
    unscored_options = entry.field.unscored_options or []
    return bool(entry.field.flagged_options) and any(
        option not in unscored_options for option in get_selected_options(entry)
    )


def compute_score(entries: list[AnswerEntry]) -> float | None:
    passes = [not is_flagged(entry) for entry in entries if is_scored(entry)]
    return 100 * sum(passes) / len(passes) if passes else None


class AnswerCollector:
    def __init__(self) -> None:
        self.violations: dict[str, str] = {}
        self.entries: list[AnswerEntry] = []

    def collect_answers(
        self, fields: Sequence[RowField], answers: Answers, outer: Answers, prefix: str = ""
    ) -> Answers:
        retained: Answers = {}
        scope: Mapping[str, Any] = ChainMap(retained, outer)
        is_page_visible = True
        for field in fields:
            if field.type is FieldType.PAGE:
                is_page_visible = is_condition_met(field.visible_when, scope)
                continue
            is_visible = is_page_visible and is_condition_met(field.visible_when, scope)
            if not is_visible or field.type is FieldType.INSTRUCTION:
                continue
            path, value = prefix + field.key, answers.get(field.key)
            if is_blank(value):
                if field.required:
                    self.violations[path] = "required"
            elif isinstance(field, FormField) and field.type is FieldType.GROUP:
                retained[field.key] = self.collect_rows(field, value, retained)
            else:
                retained[field.key] = value
                if violation := VALUE_CHECKS[field.type](field, value):
                    self.violations[path] = violation
                else:
                    self.entries.append(AnswerEntry(path, field, value))
        for key in answers.keys() - {field.key for field in fields}:
            self.violations[prefix + key.encode(errors="replace").decode()] = "unknown_field"
        return retained

    def collect_rows(self, group: FormField, rows: Any, outer: Answers) -> list[Answers]:
        if not isinstance(rows, list) or not all(isinstance(row, dict) for row in rows):
            self.violations[group.key] = "invalid"
            return []
        if len(rows) > MAX_GROUP_ROW_COUNT:
            self.violations[group.key] = "too_many"
            return []
        return [
            self.collect_answers(group.fields or [], row, outer, f"{group.key}.{index}.")
            for index, row in enumerate(rows)
        ]


def evaluate_answers(fields: list[FormField], answers: Answers) -> Evaluation:
    collector = AnswerCollector()
    retained = collector.collect_answers(fields, answers, {})
    return Evaluation(
        answers=retained,
        violations=collector.violations,
        entries=collector.entries,
        flagged_paths=[entry.path for entry in collector.entries if is_flagged(entry)],
        score=compute_score(collector.entries),
    )
