from uuid import UUID

from sqlalchemy import ColumnElement, false

from crewmark.core.principal import Principal


def match_action_media(principal: Principal, media_id: UUID) -> ColumnElement[bool]:
    return false()  # SCAFFOLD
