"""The single-range subset of HTTP Range (RFC 9110, section 14)."""

import re

from crewmark.core.errors import DomainError

RANGE_PATTERN = re.compile(r"bytes=([0-9]{0,18})-([0-9]{0,18})")


class RangeNotSatisfiableError(DomainError):
    status_code = 416


def parse_range(header: str | None, byte_count: int) -> range | None:
    """Return None for an absent, malformed or multi-range header, which gets the whole file."""
    match = RANGE_PATTERN.fullmatch(header or "")
    if match is None or not any(match.groups()):
        return None
    first, last = match.groups()
    if not first:
        offsets = range(max(byte_count - int(last), 0), byte_count)
    else:
        offsets = range(int(first), min(int(last) + 1, byte_count) if last else byte_count)
    if not offsets:
        raise RangeNotSatisfiableError(
            "range_not_satisfiable",
            f"{header} selects none of byte_count={byte_count}",
            headers={"Content-Range": f"bytes */{byte_count}"},
        )
    return offsets
