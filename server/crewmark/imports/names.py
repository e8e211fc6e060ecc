"""Names of people, sites and equipment, as spreadsheets spell them."""

import unicodedata

from crewmark.roster.compliance import normalise_name


def strip_accents(text: str) -> str:
    decomposed = unicodedata.normalize("NFKD", text)
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def build_name_key(name: str) -> str:
    """Ignores accents too, which payroll systems often drop."""
    return normalise_name(strip_accents(name))


def join_name(name: str, last_names: list[str]) -> str:
    """Appends each of `last_names` that `name` does not already hold as whole words."""
    words = f" {strip_accents(name).lower()} "
    missing = [part for part in last_names if f" {strip_accents(part).lower()} " not in words]
    return " ".join([name, *missing])
