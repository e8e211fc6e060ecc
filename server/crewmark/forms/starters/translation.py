"""Rewrites a starter form's wording with the catalogue of a language."""

from typing import Any

from crewmark.core.language import Language, TextContext, get_translation
from crewmark.forms.schemas import StarterForm

# Conditions (`value`) and triggers (`equals`) name an option by its text, so they change with it.
TEXT_ATTRIBUTES = {
    "title",
    "label",
    "help_text",
    "unit",
    "options",
    "flagged_options",
    "unscored_options",
    "required_courses",
    "value",
    "equals",
}


def translate_node(node: Any, language: Language, attribute: str = "") -> Any:
    if isinstance(node, dict):
        return {name: translate_node(child, language, name) for name, child in node.items()}
    if isinstance(node, list):
        return [translate_node(child, language, attribute) for child in node]
    if isinstance(node, str) and attribute in TEXT_ATTRIBUTES:
        return get_translation(node, language, TextContext.STARTER_FORM)
    return node


def translate_starter_form(form: StarterForm, language: Language) -> StarterForm:
    return StarterForm.model_validate(translate_node(form.model_dump(), language))
