from sqlalchemy import false
from sqlmodel import select
from sqlmodel.sql.expression import SelectOfScalar

from crewmark.core.principal import STAFF_ROLES, Principal
from crewmark.equipment.models import Equipment


def select_visible_equipment(principal: Principal) -> SelectOfScalar[Equipment]:
    is_staff = principal.role in STAFF_ROLES
    return select(Equipment).where(
        Equipment.org_id == principal.org_id,
        principal.match_sites(Equipment.site_id) if is_staff else false(),
    )
