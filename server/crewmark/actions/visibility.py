"""Who may read and change a corrective action."""

from uuid import UUID

from sqlalchemy import ColumnElement, false, or_
from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from crewmark.actions.models import Action
from crewmark.core.principal import MANAGER_ROLES, STAFF_ROLES, Principal


def select_visible_actions(principal: Principal) -> SelectOfScalar[Action]:
    """Staff read the actions that they raised or were given; managers also those of their sites."""
    statement = select(Action).where(Action.org_id == principal.org_id)
    if principal.role not in STAFF_ROLES:
        return statement.where(false())
    return statement.where(
        or_(
            col(Action.assignee_id) == principal.id,
            col(Action.creator_id) == principal.id,
            principal.match_sites(Action.site_id) if principal.role in MANAGER_ROLES else false(),
        )
    )


def match_action_media(principal: Principal, media_id: UUID) -> ColumnElement[bool]:
    columns = (Action.photo_ids, Action.closing_photo_ids)
    has_photo = or_(*(col(column).bool_op("@>")([media_id]) for column in columns))
    return select_visible_actions(principal).where(has_photo).exists()


def is_action_editor(principal: Principal, *, site_id: UUID, creator_id: UUID) -> bool:
    """Being the assignee is not enough to move the due date or hand the action on."""
    is_site_manager = principal.role in MANAGER_ROLES and principal.has_site(site_id)
    return is_site_manager or principal.id == creator_id
