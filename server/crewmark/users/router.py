from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewmark.accounts.dependencies import CurrentAdmin, CurrentStaff
from crewmark.core.database import Database
from crewmark.core.pagination import Page, Paging
from crewmark.core.schemas import OptionalLine
from crewmark.users import service
from crewmark.users.schemas import Colleague, UserInput, UserOutput

router = APIRouter(tags=["users"])


@router.get("/users")
async def list_users(
    db: Database,
    admin: CurrentAdmin,
    paging: Paging,
    search: OptionalLine = "",
    company_id: Annotated[UUID | None, Query(alias="companyId")] = None,
) -> Page[UserOutput]:
    return await service.list_users(db, admin, paging, search=search, company_id=company_id)


@router.put("/users/{id}")
async def update_user(db: Database, admin: CurrentAdmin, id: UUID, body: UserInput) -> UserOutput:
    return await service.update_user(db, admin, id, body)


@router.get("/colleagues")
async def list_colleagues(db: Database, staff: CurrentStaff, paging: Paging) -> Page[Colleague]:
    return await service.list_colleagues(db, staff, paging)
