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
    ],
)
def test_label_shown_in_the_app_matches_its_field(kind, header, expected_field):
    assert match_headers(ImportKind(kind), [header]) == {expected_field: 0}
