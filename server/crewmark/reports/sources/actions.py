from uuid import UUID

from sqlalchemy import and_, literal
from sqlalchemy.orm import aliased
from sqlmodel import col, select

from crewmark.accounts.models import User
from crewmark.actions.models import Action, ActionPriority, ActionStatus
from crewmark.actions.visibility import select_visible_actions
from crewmark.api_keys.dependencies import Reader
from crewmark.core.clock import get_today
from crewmark.core.live_events import TargetType
from crewmark.core.pagination import Keyset
from crewmark.core.schemas import Timestamp
from crewmark.equipment.models import Equipment
from crewmark.organisations.models import Site
from crewmark.reports.columns import Column, Source, build_enum_column, build_site_column
from crewmark.reports.schemas import ColumnType
from crewmark.submissions.models import Submission
from crewmark.submissions.visibility import IS_CONFIDENTIAL

NEWEST_FIRST = Keyset(
    Action.created_at, Action.id, value_types=tuple[Timestamp, UUID], descending=True
)
assignee, creator, closer = aliased(User), aliased(User), aliased(User)


def build_actions_source(reader: Reader) -> Source:
    statement = (
        select_visible_actions(reader.principal)
        .outerjoin(Site, col(Site.id) == Action.site_id)
        .outerjoin(Equipment, col(Equipment.id) == Action.equipment_id)
        .outerjoin(assignee, col(assignee.id) == Action.assignee_id)
        .outerjoin(creator, col(creator.id) == Action.creator_id)
        .outerjoin(closer, col(closer.id) == Action.closer_id)
    )
    if reader.is_api_key:
        origin = select(Submission.id).where(Submission.id == Action.submission_id)
        statement = statement.where(~origin.where(IS_CONFIDENTIAL).exists())
    is_overdue = and_(
        col(Action.status) == ActionStatus.OPEN,
        col(Action.due_on) < get_today(reader.principal.timezone),
    )
    return Source(
        statement=statement,
        columns=[
            Column("description", ColumnType.TEXT, Action.description, is_encrypted=True),
            build_site_column(Action.site_id),
            Column("assignee", ColumnType.TEXT, assignee.name),
            Column("dueOn", ColumnType.DATE, Action.due_on),
            build_enum_column("priority", Action.priority, ActionPriority),
            build_enum_column("status", Action.status, ActionStatus),
            Column("overdue", ColumnType.BOOLEAN, is_overdue),
            Column("raisedAt", ColumnType.DATE_TIME, Action.created_at),
            Column("raisedBy", ColumnType.TEXT, creator.name),
            Column("question", ColumnType.TEXT, Action.answer_label),
            Column("equipment", ColumnType.TEXT, Equipment.name),
            Column("closedAt", ColumnType.DATE_TIME, Action.closed_at),
            Column("closedBy", ColumnType.TEXT, closer.name),
            Column("closingNote", ColumnType.TEXT, Action.closing_note, is_encrypted=True),
        ],
        keyset=NEWEST_FIRST,
        target_type=literal(TargetType.ACTION.value),
        target_id=Action.id,
        date_column="raisedAt",
    )
