import re
from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement, delete
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.clock import get_now
from crewmark.core.database import fetch_rows
from crewmark.core.errors import ConflictError
from crewmark.tags.models import ReleasedTag, Tag

TagOwner = Literal["employee_id", "equipment_id"]
TAG_FIELDS: dict[TagOwner, str] = {"employee_id": "badgeTag", "equipment_id": "tagId"}


def normalise_tag(tag: str) -> str:
    """Tags match ignoring case and separators, so `04:a2-1b` is `04A21B`."""
    return re.sub(r"[\W_]", "", tag).upper()


async def release_tags(db: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Free the Tag rows that match `condition`. Their owners keep the events up to now."""
    statement = delete(Tag).where(condition).returning(Tag)
    released_at = get_now()
    db.add_all(
        ReleasedTag(**row._asdict(), released_at=released_at)
        for row in await fetch_rows(db, statement)
    )


async def assign_tag(
    db: AsyncSession, org_id: UUID, tag: str | None, *, owner: TagOwner, owner_id: UUID
) -> None:
    """Replace the record's tag. Call it whenever `badge_tag` or `tag_id` is written."""
    tag_key = normalise_tag(tag or "")
    is_owned = getattr(Tag, owner) == owner_id
    if (await db.exec(select(Tag.tag_key).where(is_owned))).first() == tag_key:
        return
    await release_tags(db, is_owned)
    if not tag_key:
        return
    values = {"org_id": org_id, "tag_key": tag_key, owner: owner_id}
    statement = insert(Tag).values(values).on_conflict_do_nothing().returning(col(Tag.tag_key))
    if not await fetch_rows(db, statement):
        field = TAG_FIELDS[owner]
        raise ConflictError("tag_taken", f"{field}={tag} is in use", fields={field: "tag_taken"})
