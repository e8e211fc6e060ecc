"""Which record held a tag, and when.

A period covers `starts_after < at <= ends_at`. It starts when the previous holder released the
tag, so a first holder gets every earlier event, and a later holder gets none of its predecessor's.
"""

from datetime import UTC, datetime
from typing import Any

from sqlalchemy import Select, func, literal, select, union_all
from sqlalchemy.orm import aliased
from sqlmodel import col

from crewmark.tags.models import ReleasedTag, Tag

# Outside the range of core.schemas.Timestamp.
UNBOUNDED_START = datetime(1800, 1, 1, tzinfo=UTC)
UNBOUNDED_END = datetime(9999, 1, 1, tzinfo=UTC)


def select_periods(table: type[Tag | ReleasedTag], ends_at: Any) -> Select[*tuple[Any, ...]]:
    earlier = aliased(ReleasedTag)
    previous_release = select(func.max(earlier.released_at)).where(
        col(earlier.org_id) == table.org_id,
        col(earlier.tag_key) == table.tag_key,
        col(earlier.released_at) < ends_at,
    )
    return select(
        col(table.org_id),
        col(table.tag_key),
        col(table.employee_id),
        col(table.equipment_id),
        func.coalesce(previous_release.scalar_subquery(), UNBOUNDED_START).label("starts_after"),
        ends_at.label("ends_at"),
    )


TAG_PERIODS = union_all(
    select_periods(Tag, literal(UNBOUNDED_END)),
    select_periods(ReleasedTag, col(ReleasedTag.released_at)),
).subquery("tag_periods")
