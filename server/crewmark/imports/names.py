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
    """Appends `last_names`, except those that `name` holds because it is a full name.

    A given name can equal a last name, so a full name holds the first last name and more.
    """
    words = f" {strip_accents(name).lower()} "
    keys = [f" {strip_accents(part).lower()} " for part in last_names]
    is_full_name = keys[0] in words and keys[0] != words
    missing = [
        part
        for part, key in zip(last_names, keys, strict=True)
        if not (is_full_name and key in words)
    ]
    return " ".join([name, *missing])
