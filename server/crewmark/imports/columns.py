"""The columns of each kind of import, and the headers that people give them."""

import re
from functools import cache
from typing import NamedTuple

from crewmark.core.language import Language
from crewmark.imports.names import strip_accents
from crewmark.imports.schemas import ImportField, ImportKind

IGNORED_WORDS = {"de", "del", "el", "la", "of", "the"}
# After accents are stripped, "N.º" is "n.o".
NUMBER_PREFIX_PATTERN = re.compile(r"^(?:n\.?o|nro|num|n)\b")
NUMBER_SUFFIX_PATTERN = re.compile(r"\bno\.?$")


class ColumnSpec(NamedTuple):
    """Headers are comma-separated, best match first. A template uses the first."""

    field: ImportField
    required: bool
    english_headers: str
    spanish_headers: str

    def list_headers(self, language: Language) -> list[str]:
        headers = self.spanish_headers if language is Language.SPANISH else self.english_headers
        return headers.split(", ")


PERSON_HEADERS = (
    "Name, full name, employee name, first name, given name, employee, worker, person",
    "Nombre, nombre completo, nombre y apellidos, nombre y apellido, nombre del empleado,"
    " nombre del trabajador, nombres, empleado, trabajador, colaborador, persona",
)
SITE = ColumnSpec(
    ImportField.SITE,
    True,
    "Site, site name, job site, location, yard, project",
    "Obra, nombre de la obra, sitio, centro de trabajo, ubicación, sede, proyecto",
)
BADGE = ColumnSpec(
    ImportField.TAG,
    False,
    "Badge number, badge tag, badge, badge id, tag, tag id, rfid",
    "Número de credencial, credencial, gafete, número de gafete, tarjeta, etiqueta",
)
LAST_NAMES = [
    ColumnSpec(
        ImportField.LAST_NAME,
        False,
        "Last name, surname, family name",
        "Apellidos, apellido, apellido paterno, primer apellido",
    ),
    ColumnSpec(
        ImportField.SECOND_LAST_NAME,
        False,
        "Second last name, second surname",
        "Apellido materno, segundo apellido",
    ),
]

COLUMN_SPECS = {
    ImportKind.EMPLOYEES: [
        ColumnSpec(ImportField.NAME, True, *PERSON_HEADERS),
        *LAST_NAMES,
        ColumnSpec(
            ImportField.JOB_TITLE,
            False,
            "Job title, job, position, trade, role",
            "Puesto, puesto de trabajo, cargo, oficio, categoría",
        ),
        SITE,
        BADGE,
        ColumnSpec(
            ImportField.HIRED_ON,
            False,
            "Hire date, hired on, hired, date hired, date of hire, start date, started",
            "Fecha de ingreso, fecha de alta, fecha de contratación, fecha de inicio, ingreso",
        ),
    ],
    ImportKind.TRAINING: [
        ColumnSpec(ImportField.EMPLOYEE, True, *PERSON_HEADERS),
        *LAST_NAMES,
        BADGE,
        ColumnSpec(
            ImportField.COURSE,
            True,
            "Course, course name, training, certification, certificate, qualification",
            "Curso, nombre del curso, capacitación, formación, certificación, certificado",
        ),
        ColumnSpec(
            ImportField.COMPLETED_ON,
            True,
            "Completed on, completed, completion date, date completed, issued, issue date, date",
            "Completado el, fecha de realización, fecha de finalización, fecha de término,"
            " fecha del curso, fecha de emisión, realizado, emitido, fecha",
        ),
        ColumnSpec(
            ImportField.EXPIRES_ON,
            False,
            "Expires on, expires, expiry, expiry date, expiration, expiration date, valid until,"
            " renewal date",
            "Vence el, vencimiento, fecha de vencimiento, caducidad, fecha de caducidad, caduca,"
            " vigencia, vigente hasta, válido hasta",
        ),
    ],
    ImportKind.EQUIPMENT: [
        ColumnSpec(
            ImportField.NAME,
            True,
            "Name, equipment, equipment name, item, asset",
            "Nombre, equipo, nombre del equipo, máquina, herramienta",
        ),
        ColumnSpec(
            ImportField.SERIAL,
            False,
            "Identifier, serial, serial number, fleet number, sn, vin",
            "Identificador, número de serie, serie, número económico, matrícula",
        ),
        ColumnSpec(ImportField.TAG, False, "Tag, tag id, asset tag, rfid", "Etiqueta"),
        SITE,
        ColumnSpec(
            ImportField.INSPECTION_FORM,
            False,
            "Inspection form, checklist",
            "Formulario de inspección, formulario",
        ),
        ColumnSpec(
            ImportField.INSPECTION_INTERVAL,
            False,
            "Days between inspections, inspection interval days",
            "Días entre inspecciones",
        ),
    ],
}


def normalise_header(header: str) -> str:
    """Ignores case, accents, punctuation, articles and how "number" is abbreviated."""
    text = NUMBER_PREFIX_PATTERN.sub("numero", strip_accents(header).lower().strip())
    words = re.findall(r"[^\W_]+", NUMBER_SUFFIX_PATTERN.sub("number", text))
    return "".join(word for word in words if word not in IGNORED_WORDS)


@cache
def list_header_keys(spec: ColumnSpec) -> list[str]:
    return [normalise_header(name) for language in Language for name in spec.list_headers(language)]


def match_headers(kind: ImportKind, cells: list[str]) -> dict[ImportField, int]:
    """Return the column index of each field that has a recognised header in `cells`."""
    headers = [normalise_header(cell) for cell in cells]
    matches = {}
    for spec in COLUMN_SPECS[kind]:
        if key := next((key for key in list_header_keys(spec) if key in headers), None):
            matches[spec.field] = headers.index(key)
    return matches
