from uuid import UUID

from sqlalchemy import case, func, literal
from sqlmodel import col

from crewmark.api_keys.dependencies import Reader
from crewmark.core.live_events import TargetType
from crewmark.core.pagination import Keyset
from crewmark.core.schemas import Timestamp
from crewmark.device_events.models import DeviceEvent, DeviceSource
from crewmark.device_events.visibility import IS_IN_TAG_PERIOD, select_visible_device_events
from crewmark.equipment.models import Equipment
from crewmark.equipment.queries import BY_NAME, EQUIPMENT_LABEL, build_due_date
from crewmark.equipment.visibility import select_visible_equipment
from crewmark.organisations.models import Site
from crewmark.reports.columns import Column, Source, build_enum_column, build_site_column
from crewmark.reports.schemas import ColumnType
from crewmark.roster.models import Employee
from crewmark.tags.periods import TAG_PERIODS

NEWEST_FIRST = Keyset(
    DeviceEvent.at, DeviceEvent.id, value_types=tuple[Timestamp, UUID], descending=True
)


def build_equipment_source(reader: Reader) -> Source:
    principal = reader.principal
    status = case((col(Equipment.out_of_service), "outOfService"), else_="inService")
    due_date = build_due_date(Equipment.last_inspected_at, principal.timezone)
    return Source(
        statement=select_visible_equipment(principal).outerjoin(
            Site, col(Site.id) == Equipment.site_id
        ),
        columns=[
            Column("name", ColumnType.TEXT, Equipment.name),
            Column("serial", ColumnType.TEXT, Equipment.serial),
            build_site_column(Equipment.site_id),
            build_enum_column("status", status, ["inService", "outOfService"]),
            Column("lastInspectedAt", ColumnType.DATE_TIME, Equipment.last_inspected_at),
            Column("inspectionDueOn", ColumnType.DATE, due_date),
            Column("tag", ColumnType.TEXT, Equipment.tag_id),
            Column("active", ColumnType.BOOLEAN, Equipment.active),
        ],
        keyset=BY_NAME,
        target_type=literal(TargetType.EQUIPMENT.value),
        target_id=Equipment.id,
        date_column="lastInspectedAt",
    )


def build_device_events_source(reader: Reader) -> Source:
    """An event's site is the current site of the item or employee that held its tag."""
    site_id = func.coalesce(Equipment.site_id, Employee.site_id)
    is_equipment = col(Equipment.id).is_not(None)
    return Source(
        statement=select_visible_device_events(reader.principal)
        .outerjoin(TAG_PERIODS, IS_IN_TAG_PERIOD)
        .outerjoin(Equipment, col(Equipment.id) == TAG_PERIODS.c.equipment_id)
        .outerjoin(Employee, col(Employee.id) == TAG_PERIODS.c.employee_id)
        .outerjoin(Site, col(Site.id) == site_id),
        columns=[
            Column("seenAt", ColumnType.DATE_TIME, DeviceEvent.at),
            build_enum_column("deviceType", DeviceEvent.source, DeviceSource),
            Column("device", ColumnType.TEXT, DeviceEvent.device_id),
            Column("tag", ColumnType.TEXT, DeviceEvent.tag_id),
            Column("equipment", ColumnType.TEXT, case((is_equipment, EQUIPMENT_LABEL))),
            Column("employee", ColumnType.TEXT, Employee.name),
            build_site_column(site_id),
            Column("latitude", ColumnType.NUMBER, DeviceEvent.lat, is_encrypted=True),
            Column("longitude", ColumnType.NUMBER, DeviceEvent.lng, is_encrypted=True),
        ],
        keyset=NEWEST_FIRST,
        target_type=case(
            (is_equipment, TargetType.EQUIPMENT.value), else_=TargetType.EMPLOYEE.value
        ),
        target_id=func.coalesce(Equipment.id, Employee.id),
        date_column="seenAt",
    )
