"""Constructors of the fields that the starter forms share. Questions are required by default."""

from typing import Any

from crewmark.core.principal import Role
from crewmark.forms.definition import Condition, ConditionOperator, FormField, Trigger, TriggerEvent


def build_field(key: str, field_type: str, label: str, **settings: Any) -> FormField:
    is_question = field_type not in ("page", "instruction")
    return FormField.model_validate(
        {"key": key, "type": field_type, "label": label, "required": is_question, **settings}
    )


def build_condition(field_key: str, value: str) -> Condition:
    return Condition(field_key=field_key, operator=ConditionOperator.EQUALS, value=value)


def build_pass_fail_fields(**labels_by_key: str) -> list[FormField]:
    return [
        build_field(
            key,
            "choice",
            label,
            options=["Pass", "Fail", "N/A"],
            flagged_options=["Fail"],
            unscored_options=["N/A"],
        )
        for key, label in labels_by_key.items()
    ]


def build_yes_no_field(key: str, label: str, *, flagged: str | None = None) -> FormField:
    flagged_options = [flagged] if flagged else None
    return build_field(key, "choice", label, options=["Yes", "No"], flagged_options=flagged_options)


def build_defect_fields(field_key: str) -> list[FormField]:
    """The follow-up questions for a "No" in `field_key`."""
    condition = build_condition(field_key, "No")
    return [
        build_field("defects", "text", "What is wrong?", multiline=True, visible_when=condition),
        build_field(
            "defectPhotos", "photo", "Show what you found", required=False, visible_when=condition
        ),
    ]


def build_crew_sign_on(*, required: bool) -> FormField:
    return build_field(
        "crew",
        "group",
        "Crew sign-on",
        required=required,
        fields=[
            build_field("crewMember", "recordLink", "Name", link_entity="employee"),
            build_field("crewSignature", "signature", "Signature"),
        ],
    )


def build_value_trigger(field_key: str, equals: str, role: Role = Role.SUPERVISOR) -> Trigger:
    return Trigger(
        on_event=TriggerEvent.FIELD_VALUE, field_key=field_key, equals=equals, notify_role=role
    )
