from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.organisations.models import SiteDeparture


async def record_departures(db: AsyncSession, departures: Iterable[tuple[UUID, UUID]]) -> None:
    """Call it with (record id, site id) whenever a linkable record leaves a site."""
    if rows := [{"record_id": record_id, "site_id": site_id} for record_id, site_id in departures]:
        await db.exec(insert(SiteDeparture).on_conflict_do_nothing(), params=rows)
