import ast
import re

from crewmark.core.language import Language, load_catalogue
from crewmark.submission_pdfs.content import (
    CATALOGUE_DIRECTORY,
    MONTH_NAMES,
    STATUS_LABELS,
    WARNING_TEMPLATES,
)
from crewmark.submissions.location import CompassDirection

CATALOGUE = load_catalogue(CATALOGUE_DIRECTORY, Language.SPANISH)


def list_literal_templates():
    return [
        node.args[0].value
        for path in CATALOGUE_DIRECTORY.glob("*.py")
        for node in ast.walk(ast.parse(path.read_bytes()))
        if isinstance(node, ast.Call)
        and ast.unparse(node.func).endswith("translate_text")
        and isinstance(node.args[0], ast.Constant)
    ]


def list_placeholders(template):
    return sorted(re.findall(r"{.*?}", template))


def test_catalogue_holds_exactly_the_texts_of_the_pdf():
    labels = {*MONTH_NAMES, *STATUS_LABELS.values(), *WARNING_TEMPLATES.values(), *CompassDirection}

    assert set(CATALOGUE) == {*labels, *list_literal_templates()}


def test_translations_keep_their_placeholders():
    actual = {english: list_placeholders(spanish) for english, spanish in CATALOGUE.items()}

    assert actual == {english: list_placeholders(english) for english in CATALOGUE}
