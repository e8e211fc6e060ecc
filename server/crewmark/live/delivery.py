"""Decides which sockets hear of a change, with the same queries that guard the records."""

from collections import defaultdict
from collections.abc import Callable
from dataclasses import replace
from typing import Any
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from crewmark.actions.visibility import select_visible_actions
from crewmark.core.database import fetch_rows
from crewmark.core.live_events import Change, TargetType
from crewmark.core.principal import Principal, Role
from crewmark.documents.visibility import select_visible_documents
from crewmark.equipment.visibility import select_visible_equipment
from crewmark.forms.queries import select_visible_forms
from crewmark.live.connections import Connection, reload_principals
from crewmark.live.schemas import ChangeEvent
from crewmark.news.visibility import select_visible_news
from crewmark.organisations.visibility import select_visible_companies, select_visible_sites
from crewmark.roster.visibility import select_visible_employees
from crewmark.submissions.visibility import select_visible_submissions

NO_USER_ID = UUID(int=0)
SiteGroups = dict[frozenset[UUID], list[Connection]]

# A change of any other type is delivered without its record's id.
VISIBILITY_QUERIES: dict[TargetType, Callable[[Principal], SelectOfScalar[Any]]] = {
    TargetType.ACTION: select_visible_actions,
    TargetType.COMPANY: select_visible_companies,
    TargetType.DOCUMENT: select_visible_documents,
    TargetType.EMPLOYEE: select_visible_employees,
    TargetType.EQUIPMENT: select_visible_equipment,
    TargetType.FORM: select_visible_forms,
    TargetType.NEWS: select_visible_news,
    TargetType.SITE: select_visible_sites,
    TargetType.SUBMISSION: select_visible_submissions,
}


def is_candidate(principal: Principal, change: Change) -> bool:
    if principal.id in change.user_ids:
        return True
    if change.user_ids and change.target_id is None:
        return False
    return change.site_id is None or principal.has_site(change.site_id)


def group_by_visibility(
    connections: list[Connection], change: Change
) -> list[tuple[Principal, SiteGroups]]:
    """Users with the same role and company differ only by site, unless `change` names them."""
    groups: dict[tuple[UUID, Role, UUID | None], SiteGroups] = defaultdict(dict)
    principals = {}
    for connection in connections:
        principal = connection.principal
        user_id = principal.id if principal.id in change.user_ids else NO_USER_ID
        site_ids = frozenset(principal.site_ids if principal.role is not Role.ADMIN else ())
        if change.site_id:
            # The record belongs to one site, so the user's other sites make no difference.
            site_ids &= {change.site_id}
        key = (user_id, principal.role, principal.company_id)
        groups[key].setdefault(site_ids, []).append(connection)
        principals[key] = principal
    return [(replace(principals[key], id=key[0]), members) for key, members in groups.items()]


async def can_read(
    db: AsyncSession, principal: Principal, site_ids: frozenset[UUID], change: Change
) -> bool:
    statement = VISIBILITY_QUERIES[change.target_type](replace(principal, site_ids=[*site_ids]))
    id_column = statement.column_descriptions[0]["entity"].id
    statement = statement.where(id_column == change.target_id)
    return bool(await fetch_rows(db, statement.with_only_columns(id_column)))


async def find_group_readers(
    db: AsyncSession, principal: Principal, groups: SiteGroups, change: Change
) -> list[Connection]:
    """Bisects `groups`. A further site never hides a record, so what their common sites show is
    visible to all of them, and what all their sites together do not show is visible to none.
    """
    if await can_read(db, principal, frozenset.intersection(*groups), change):
        return [connection for members in groups.values() for connection in members]
    if len(groups) == 1 or not await can_read(db, principal, frozenset.union(*groups), change):
        return []
    items = list(groups.items())
    return [
        reader
        for half in (items[::2], items[1::2])
        for reader in await find_group_readers(db, principal, dict(half), change)
    ]


async def find_readers(
    db: AsyncSession, connections: list[Connection], change: Change
) -> list[Connection]:
    return [
        reader
        for principal, groups in group_by_visibility(connections, change)
        for reader in await find_group_readers(db, principal, groups, change)
    ]


async def deliver_change(db: AsyncSession, connections: set[Connection], change: Change) -> None:
    """`connections` are those of the change's organisation."""
    candidates = [item for item in connections if is_candidate(item.principal, change)]
    names_record = change.target_id is not None and change.target_type in VISIBILITY_QUERIES
    if names_record or change.target_type is TargetType.USER:
        await reload_principals(db, candidates)
    readers = await find_readers(db, candidates, change) if names_record else candidates
    event = ChangeEvent(
        type="change",
        target_type=change.target_type,
        target_id=change.target_id if names_record else None,
    )
    message = event.model_dump_json(by_alias=True)
    for connection in readers:
        connection.send_message(message)
