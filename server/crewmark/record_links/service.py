from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.principal import Principal
from crewmark.record_links.schemas import LinkedRecord
from crewmark.submissions.intake import Intake


async def store_links(db: AsyncSession, intake: Intake) -> None:
    """SCAFFOLD: check linked ids, insert SubmissionLink rows, apply inspections to equipment."""


async def list_linked_records(
    db: AsyncSession, principal: Principal, submission_id: UUID
) -> list[LinkedRecord]:
    """SCAFFOLD: the links of the current revision. A client gets no warnings."""
    return []
