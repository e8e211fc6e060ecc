"""The columns of each kind of import, and the headers that people give them."""

import re
import unicodedata
from typing import NamedTuple

from crewmark.imports.schemas import ImportField, ImportKind


class ColumnSpec(NamedTuple):
    field: ImportField
    required: bool
    headers: str
    """Comma-separated, best match first."""


SITE = ColumnSpec(
    ImportField.SITE, True, "site, site name, job site, location, yard, project, obra, sitio"
)
BADGE_HEADERS = "badge tag, badge, badge id, badge number, badge no, tag, tag id, rfid, credencial"
PERSON_HEADERS = (
    "name, full name, employee, employee name, worker, person, nombre, empleado, persona"
)

COLUMN_SPECS = {
    ImportKind.EMPLOYEES: [
        ColumnSpec(ImportField.NAME, True, PERSON_HEADERS),
        ColumnSpec(ImportField.JOB_TITLE, False, "job title, job, position, trade, role, puesto"),
        SITE,
        ColumnSpec(ImportField.TAG, False, BADGE_HEADERS),
        ColumnSpec(
            ImportField.HIRED_ON,
            False,
            "hired on, hired, hire date, date hired, start date, started, fecha de alta,"
            " fecha de ingreso",
        ),
    ],
    ImportKind.TRAINING: [
        ColumnSpec(ImportField.EMPLOYEE, True, PERSON_HEADERS),
        ColumnSpec(ImportField.TAG, False, BADGE_HEADERS),
        ColumnSpec(
            ImportField.COURSE,
            True,
            "course, course name, training, certification, certificate, qualification, curso",
        ),
        ColumnSpec(
            ImportField.COMPLETED_ON,
            True,
            "completed on, completed, completion date, date completed, issued, issue date, date,"
            " fecha, completado el",
        ),
        ColumnSpec(
            ImportField.EXPIRES_ON,
            False,
            "expires on, expires, expiry, expiry date, expiration, expiration date, valid until,"
            " vence, vence el, caducidad",
        ),
    ],
    ImportKind.EQUIPMENT: [
        ColumnSpec(
            ImportField.NAME, True, "name, equipment, equipment name, item, asset, nombre, equipo"
        ),
        ColumnSpec(
            ImportField.SERIAL,
            False,
            "serial, serial number, serial no, identifier, fleet number, sn, vin, serie,"
            " identificador",
        ),
        ColumnSpec(ImportField.TAG, False, "tag, tag id, asset tag, rfid, etiqueta"),
        SITE,
    ],
}


def normalise_header(header: str) -> str:
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKD", header)).lower()


def match_headers(kind: ImportKind, cells: list[str]) -> dict[ImportField, int]:
    """Return the column index of each field that has a recognised header in `cells`."""
    headers = [normalise_header(cell) for cell in cells]
    matches = {}
    for spec in COLUMN_SPECS[kind]:
        aliases = map(normalise_header, spec.headers.split(","))
        if alias := next((alias for alias in aliases if alias in headers), None):
            matches[spec.field] = headers.index(alias)
    return matches
