from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from pydantic import Field, model_validator

from crewmark.core.schemas import ApiModel, Line, Ordinal
from crewmark.forms.definition import FormDefinition
from crewmark.forms.models import FormStatus


class FormInput(FormDefinition):
    draft_revision: Ordinal | None = Field(
        default=None, description="When given, a save over a later revision is a 409."
    )


class PublishedForm(FormDefinition):
    id: UUID
    version: int
    status: FormStatus

    @model_validator(mode="before")
    @classmethod
    def flatten_definition(cls, row: Any) -> Any:
        return {**row, **row.get("definition", {})} if isinstance(row, dict) else row


class FormDetail(PublishedForm):
    """The draft for an admin; the published version for everyone else."""

    draft_revision: int
    has_unpublished_changes: bool


class FormSummary(ApiModel):
    id: UUID
    title: str
    status: FormStatus
    version: int
    has_unpublished_changes: bool
    updated_at: datetime
    has_equipment_field: bool = Field(
        description="The published version has a top-level link to equipment, as inspections need."
    )


class StarterForm(FormDefinition):
    id: Literal[
        "hazardAssessment",
        "toolboxTalk",
        "incidentReport",
        "forkliftCheck",
        "vehicleInspection",
        "scaffoldInspection",
        "hotWorkPermit",
        "insuranceDeclaration",
    ]


class FormCopyInput(ApiModel):
    title: Line


class FormVersionSummary(ApiModel):
    version: int
    title: str
    published_at: datetime
    published_by_name: str
