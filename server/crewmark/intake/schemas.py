from pydantic import Field

from crewmark.actions.schemas import SubmittedAction
from crewmark.submissions.schemas import SubmissionInput as SubmissionContent

MAX_ACTION_COUNT = 200


class SubmissionInput(SubmissionContent):
    """A submission with the corrective actions that were raised while it was filled in."""

    actions: list[SubmittedAction] = Field(default_factory=list, max_length=MAX_ACTION_COUNT)
