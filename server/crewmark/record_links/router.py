from fastapi import APIRouter

from crewmark.accounts.dependencies import CurrentUser
from crewmark.core.database import Database
from crewmark.record_links import options
from crewmark.record_links.schemas import CompanyOptions, EmployeeOptions, EquipmentOptions

router = APIRouter()


@router.get("/record-links/employees", tags=["record_links"])
async def list_employee_options(db: Database, principal: CurrentUser) -> EmployeeOptions:
    return await options.list_employee_options(db, principal)


@router.get("/record-links/equipment", tags=["record_links"])
async def list_equipment_options(db: Database, principal: CurrentUser) -> EquipmentOptions:
    return await options.list_equipment_options(db, principal)


@router.get("/record-links/companies", tags=["record_links"])
async def list_company_options(db: Database, principal: CurrentUser) -> CompanyOptions:
    return await options.list_company_options(db, principal)
