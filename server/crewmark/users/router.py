from fastapi import APIRouter

from crewmark.accounts.dependencies import CurrentAdmin, CurrentStaff
from crewmark.core.database import Database
from crewmark.core.pagination import Page, Paging
from crewmark.users import service
from crewmark.users.schemas import Colleague, UserOutput

router = APIRouter(tags=["users"])


@router.get("/users")
async def list_users(db: Database, admin: CurrentAdmin, paging: Paging) -> Page[UserOutput]:
    return await service.list_users(db, admin, paging)


@router.get("/colleagues")
async def list_colleagues(db: Database, staff: CurrentStaff, paging: Paging) -> Page[Colleague]:
    return await service.list_colleagues(db, staff, paging)
