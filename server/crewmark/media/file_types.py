"""The types and sizes that each kind of media accepts. Types come from content, not names."""

from typing import NamedTuple

from crewmark.core.errors import TooLargeError, UnsupportedTypeError
from crewmark.media.models import MediaKind

MEBIBYTE = 1024 * 1024
IMAGE_TYPES = frozenset({"image/jpeg", "image/png"})
VIDEO_TYPES = frozenset({"video/mp4", "video/quicktime", "video/webm"})

# (offset, magic bytes, type); the first match wins.
FILE_SIGNATURES = [
    (0, b"\xff\xd8\xff", "image/jpeg"),
    (0, b"\x89PNG\r\n\x1a\n", "image/png"),
    (0, b"%PDF-", "application/pdf"),
    (0, b"\x1a\x45\xdf\xa3", "video/webm"),
    (4, b"ftypqt", "video/quicktime"),
    (4, b"ftyp", "video/mp4"),
]


class MediaLimits(NamedTuple):
    mime_types: frozenset[str]
    max_bytes: int


MEDIA_LIMITS = {
    MediaKind.PHOTO: MediaLimits(IMAGE_TYPES, 20 * MEBIBYTE),
    MediaKind.SIGNATURE: MediaLimits(IMAGE_TYPES, 2 * MEBIBYTE),
    MediaKind.DOCUMENT: MediaLimits(IMAGE_TYPES | {"application/pdf"}, 50 * MEBIBYTE),
    MediaKind.VIDEO: MediaLimits(VIDEO_TYPES, 100 * MEBIBYTE),
}
MAX_MEDIA_BYTES = max(limits.max_bytes for limits in MEDIA_LIMITS.values())


def build_content_error(reason: str) -> UnsupportedTypeError:
    return UnsupportedTypeError("unsupported_file", reason)


def check_media_size(kind: MediaKind, byte_count: int) -> None:
    max_bytes = MEDIA_LIMITS[kind].max_bytes
    if byte_count > max_bytes:
        raise TooLargeError("file_too_large", f"kind={kind} is limited to {max_bytes} bytes")


def detect_mime_type(kind: MediaKind, first_part: bytes) -> str:
    accepted = MEDIA_LIMITS[kind].mime_types
    for offset, magic, mime in FILE_SIGNATURES:
        if mime in accepted and first_part.startswith(magic, offset):
            return mime
    raise UnsupportedTypeError(
        "unsupported_file", f"kind={kind} accepts only {', '.join(sorted(accepted))}"
    )
