from fastapi import APIRouter

from crewmark.accounts.dependencies import CurrentAdmin, CurrentManager, CurrentStaff
from crewmark.core.database import Database
from crewmark.core.pagination import Page, Paging
from crewmark.roster import service
from crewmark.roster.schemas import (
    EmployeeInput,
    EmployeeOutput,
    TrainingRecordInput,
    TrainingRecordOutput,
)

router = APIRouter(tags=["roster"])


@router.get("/roster")
async def list_employees(db: Database, staff: CurrentStaff, paging: Paging) -> Page[EmployeeOutput]:
    return await service.list_employees(db, staff, paging)


@router.post("/roster", status_code=201)
async def create_employee(db: Database, admin: CurrentAdmin, body: EmployeeInput) -> EmployeeOutput:
    return await service.create_employee(db, admin, body)


@router.post("/training-records", status_code=201)
async def create_training_record(
    db: Database, manager: CurrentManager, body: TrainingRecordInput
) -> TrainingRecordOutput:
    return await service.create_training_record(db, manager, body)
