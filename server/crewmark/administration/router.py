from fastapi import APIRouter

from crewmark.accounts.dependencies import CurrentAdmin, CurrentUser, SessionId
from crewmark.administration import service
from crewmark.administration.schemas import (
    OrganisationSettings,
    PasswordChangeInput,
    ProfileInput,
    TimezoneList,
)
from crewmark.core.database import Database

router = APIRouter(tags=["administration"])


@router.put("/organisation")
async def update_organisation(
    db: Database, admin: CurrentAdmin, body: OrganisationSettings
) -> OrganisationSettings:
    await service.update_organisation(db, admin, body)
    return body


@router.get("/timezones")
async def list_timezones(_admin: CurrentAdmin) -> TimezoneList:
    return TimezoneList(names=service.list_timezone_names())


@router.put("/profile", status_code=204)
async def update_profile(db: Database, principal: CurrentUser, body: ProfileInput) -> None:
    await service.update_profile(db, principal, body)


@router.post("/profile/password", status_code=204)
async def change_password(
    db: Database, principal: CurrentUser, session_id: SessionId, body: PasswordChangeInput
) -> None:
    """Signs the user out on their other devices."""
    await service.change_password(db, principal, session_id, body)
