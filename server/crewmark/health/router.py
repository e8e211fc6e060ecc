from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from crewmark.core.database import Database
from crewmark.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthOutput(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(db: Database) -> HealthOutput:
    """Readiness: 200 when the database answers. The API works without Redis."""
    await db.exec(select(1))
    return HealthOutput(status="ok")


@router.get("/health/live")
async def get_liveness() -> HealthOutput:
    """200 while the process runs, whatever the state of the database."""
    return HealthOutput(status="ok")
