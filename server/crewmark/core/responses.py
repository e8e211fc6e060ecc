"""Shared declarations of routes that return a file."""

from typing import Any

from crewmark.core.language import VARY_HEADERS

# A user's file must not run as a page, or outlive the session in an HTTP cache.
FILE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; sandbox",
    "X-Content-Type-Options": "nosniff",
}
TRANSLATED_FILE_HEADERS = FILE_HEADERS | VARY_HEADERS
FILE_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {"*/*": {"schema": {"type": "string", "format": "binary"}}}}
}
