"""The Spanish catalogue against the English texts in the source."""

import ast
import re
from pathlib import Path

import pytest

from crewmark.core.language import Language, TextContext, load_translations
from crewmark.core.mail_templates import INVITE_TEMPLATE, RESET_TEMPLATE
from crewmark.equipment.labels import SHEET_TITLE
from crewmark.forms.starters.library import STARTER_FORMS
from crewmark.forms.starters.translation import TEXT_ATTRIBUTES
from crewmark.reports.names import COLUMN_NAMES, OPTION_NAMES
from crewmark.submission_pdfs import content
from crewmark.submissions.location import CompassDirection

CATALOGUE = load_translations(Language.SPANISH)


def list_literal_pdf_texts():
    return [
        node.args[0].value
        for path in Path(content.__file__).parent.glob("*.py")
        for node in ast.walk(ast.parse(path.read_bytes()))
        if isinstance(node, ast.Call)
        and ast.unparse(node.func).endswith("translate_text")
        and isinstance(node.args[0], ast.Constant)
    ]


def list_starter_texts(node, attribute=""):
    if isinstance(node, dict):
        return [text for name, child in node.items() for text in list_starter_texts(child, name)]
    if isinstance(node, list):
        return [text for child in node for text in list_starter_texts(child, attribute)]
    return [node] if isinstance(node, str) and attribute in TEXT_ATTRIBUTES else []


ENGLISH_TEXTS = {
    TextContext.ARCHIVE: ["submissions", "training", "acknowledgements", "actions"],
    TextContext.COMPASS: list(CompassDirection),
    TextContext.LABEL_SHEET: [SHEET_TITLE],
    TextContext.MAIL: [*INVITE_TEMPLATE, *RESET_TEMPLATE],
    TextContext.PDF: [
        *list_literal_pdf_texts(),
        *content.MONTH_NAMES,
        *content.STATUS_LABELS.values(),
        *content.WARNING_TEMPLATES.values(),
        *CompassDirection,
    ],
    TextContext.REPORT_COLUMN: COLUMN_NAMES.values(),
    TextContext.REPORT_VALUE: [*OPTION_NAMES.values(), "true", "false"],
    TextContext.STARTER_FORM: list_starter_texts([form.model_dump() for form in STARTER_FORMS]),
}


def list_placeholders(template):
    return sorted(re.findall(r"{.*?}", template))


@pytest.mark.parametrize("context", list(TextContext))
def test_catalogue_holds_exactly_the_english_texts(context):
    assert set(CATALOGUE[context]) == set(ENGLISH_TEXTS[context])


@pytest.mark.parametrize("context", list(TextContext))
def test_translations_keep_their_placeholders(context):
    actual = {english: list_placeholders(text) for english, text in CATALOGUE[context].items()}

    assert actual == {english: list_placeholders(english) for english in CATALOGUE[context]}


def test_report_values_need_no_csv_quoting():
    texts = CATALOGUE[TextContext.REPORT_VALUE].values()

    assert [text for text in texts if not re.fullmatch(r"\w[\w ]*", text)] == []
