from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.submissions.intake import Intake


async def announce_submission(db: AsyncSession, intake: Intake) -> None:
    """SCAFFOLD: the live event, the review request and the form's triggers."""
