"""Stores batches of events, idempotently and in any order."""

from datetime import UTC
from hashlib import sha256
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Executable, Uuid, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.database import fetch_rows
from crewmark.device_events.models import DeviceEvent
from crewmark.device_events.schemas import DeviceEventInput, DeviceEventReceipt
from crewmark.tags.service import normalise_tag

COLUMN_NAMES = ["id", "source", "device_id", "tag_id", "tag_key", "lat", "lng", "at"]


def build_insert() -> Executable:
    """One array parameter per column keeps the statement the same for any batch size."""
    table = SQLModel.metadata.tables[DeviceEvent.__tablename__]
    arrays = [
        bindparam(f"{name}_values", type_=ARRAY(table.c[name].type, dimensions=1))
        for name in COLUMN_NAMES
    ]
    rows = select(bindparam("organisation_id", type_=Uuid), *map(func.unnest, arrays))
    statement = insert(table).from_select(["org_id", *COLUMN_NAMES], rows).on_conflict_do_nothing()
    return select(func.count()).select_from(statement.returning(table.c.id).cte())


INSERT_EVENTS = build_insert()


def build_row(org_id: UUID, event: DeviceEventInput) -> dict[str, Any]:
    tag_key = normalise_tag(event.tag_id or event.device_id)
    at = event.at.astimezone(UTC)
    identity = "\n".join((event.source, event.device_id, tag_key, at.isoformat()))
    return {
        "id": UUID(bytes=sha256(org_id.bytes + identity.encode()).digest()[:16], version=4),
        "source": event.source,
        "device_id": event.device_id,
        "tag_id": event.tag_id or None,
        "tag_key": tag_key,
        "lat": event.lat,
        "lng": event.lng,
        "at": at,
    }


async def store_events(
    db: AsyncSession, org_id: UUID, events: list[DeviceEventInput]
) -> DeviceEventReceipt:
    # In id order, so that concurrent batches with common events cannot deadlock.
    rows = sorted((build_row(org_id, event) for event in events), key=lambda row: row["id"].int)
    arrays = {f"{name}_values": [row[name] for row in rows] for name in COLUMN_NAMES}
    stored_count = (await fetch_rows(db, INSERT_EVENTS, {"organisation_id": org_id, **arrays}))[0][
        0
    ]
    return DeviceEventReceipt(stored_count=stored_count, duplicate_count=len(events) - stored_count)
