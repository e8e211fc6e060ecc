import re
from typing import Literal
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.database import fetch_rows
from crewmark.core.errors import ConflictError
from crewmark.tags.models import Tag

TagOwner = Literal["employee_id", "equipment_id"]
TAG_FIELDS: dict[TagOwner, str] = {"employee_id": "badgeTag", "equipment_id": "tagId"}


def normalise_tag(tag: str) -> str:
    """Tags match ignoring case and separators, so `04:a2-1b` is `04A21B`."""
    return re.sub(r"[\W_]", "", tag).upper()


async def assign_tag(
    db: AsyncSession, org_id: UUID, tag: str | None, *, owner: TagOwner, owner_id: UUID
) -> None:
    """Replace the record's tag. Call it whenever `badge_tag` or `tag_id` is written."""
    await db.exec(delete(Tag).where(getattr(Tag, owner) == owner_id))
    if not (tag_key := normalise_tag(tag or "")):
        return
    values = {"org_id": org_id, "tag_key": tag_key, owner: owner_id}
    statement = insert(Tag).values(values).on_conflict_do_nothing().returning(col(Tag.tag_key))
    if not await fetch_rows(db, statement):
        field = TAG_FIELDS[owner]
        raise ConflictError("tag_taken", f"{field}={tag} is in use", fields={field: "tag_taken"})
