import pytest

from crewmark.imports.columns import match_headers
from crewmark.imports.schemas import ImportKind


@pytest.mark.parametrize(
    ("kind", "header", "expected_field"),
    [
        ("equipment", "Identifier", "serial"),
        ("equipment", "Identificador", "serial"),
        ("employees", "Badge number", "tag"),
        ("employees", "Fecha de ingreso", "hiredOn"),
        ("training", "Persona", "employee"),
        ("training", "Completado el", "completedOn"),
        ("training", "Vence el", "expiresOn"),
        ("training", "FECHA VENCIMIENTO", "expiresOn"),
        ("training", "Capacitacion", "course"),
        ("employees", "Número de credencial", "tag"),
        ("employees", "Badge no.", "tag"),
        ("employees", "Nombre(s)", "name"),
        ("equipment", "N.º de serie", "serial"),
        ("equipment", "N° serie", "serial"),
        ("equipment", "No. de serie", "serial"),
        ("equipment", "S/N", "serial"),
    ],
)
def test_header_matches_its_field(kind, header, expected_field):
    assert match_headers(ImportKind(kind), [header]) == {expected_field: 0}
