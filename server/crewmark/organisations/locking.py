from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.database import fetch_record
from crewmark.organisations.models import Organisation


async def lock_organisation(db: AsyncSession, org_id: UUID) -> Organisation:
    """Serialise administrative changes. FOR NO KEY UPDATE does not block foreign key checks."""
    statement = select(Organisation).where(Organisation.id == org_id)
    return await fetch_record(db, statement.with_for_update(key_share=True))
