from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.accounts.models import User
from crewmark.core.live_events import TargetType, announce_change
from crewmark.core.principal import Role


async def announce_user_change(db: AsyncSession, org_id: UUID, user_id: UUID) -> None:
    """The user's app renews its session, and the admins' apps reload the team."""
    admin_ids = await db.exec(select(User.id).where(User.org_id == org_id, User.role == Role.ADMIN))
    announce_change(db, org_id, TargetType.USER, user_ids={user_id, *admin_ids})
