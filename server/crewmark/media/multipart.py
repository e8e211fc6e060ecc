"""Streams a multipart upload into an encrypted file.

FastAPI's UploadFile is not used because it spools plaintext to the temporary directory.
"""

from collections.abc import AsyncIterator

from anyio import to_thread
from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import MultipartParser, parse_options_header
from starlette.requests import ClientDisconnect

from crewmark.core.errors import InvalidInputError
from crewmark.media.file_types import check_media_size, detect_mime_type
from crewmark.media.models import MediaKind
from crewmark.media.schemas import MediaMetadata
from crewmark.media.storage import PART_BYTES, EncryptedFile

MAX_METADATA_BYTES = 100


def build_multipart_error(reason: str) -> InvalidInputError:
    return InvalidInputError("invalid_input", f"expected multipart id, kind and file: {reason}")


async def stream_body(request: Request) -> AsyncIterator[bytes]:
    """A dropped connection is routine on a phone, so it is a client error with no traceback."""
    try:
        async for chunk in request.stream():
            yield chunk
    except ClientDisconnect as error:
        raise InvalidInputError("invalid_input", "the connection closed mid-body") from error


class MultipartUpload:
    def __init__(self, file: EncryptedFile) -> None:
        self.file = file
        self.values = {"id": bytearray(), "kind": bytearray(), "file": bytearray()}
        self.header = bytearray()
        self.field_name = ""
        self.first_part = b""
        self.byte_count = 0
        self.is_complete = False

    def append_header(self, data: bytes, start: int, end: int) -> None:
        self.header += data[start:end]

    def end_header(self) -> None:
        _, options = parse_options_header(bytes(self.header))
        if b"name" in options:
            self.field_name = options[b"name"].decode("latin-1")
        self.header.clear()

    def append_value(self, data: bytes, start: int, end: int) -> None:
        if self.field_name not in self.values:
            return
        value = self.values[self.field_name]
        value += data[start:end]
        if self.field_name != "file" and len(value) > MAX_METADATA_BYTES:
            raise build_multipart_error(f"{self.field_name} exceeds {MAX_METADATA_BYTES} bytes")

    def mark_complete(self) -> None:
        self.is_complete = True

    async def write_next_part(self) -> None:
        part = bytes(self.values["file"][:PART_BYTES])
        del self.values["file"][:PART_BYTES]
        index = self.byte_count // PART_BYTES
        self.first_part = self.first_part or part
        self.byte_count += len(part)
        # When `kind` precedes `file`, a bad file is refused before it reaches the disk.
        if (kind_name := self.values["kind"].decode("latin-1")) in list(MediaKind):
            check_media_size(MediaKind(kind_name), self.byte_count)
            detect_mime_type(MediaKind(kind_name), self.first_part)
        await to_thread.run_sync(self.file.write_part, index, part)

    async def receive_body(self, request: Request) -> MediaMetadata:
        _, options = parse_options_header(request.headers.get("content-type"))
        if not options.get(b"boundary"):
            raise build_multipart_error("Content-Type has no boundary")
        try:
            parser = MultipartParser(
                options[b"boundary"],
                {
                    "on_header_value": self.append_header,
                    "on_header_end": self.end_header,
                    "on_part_data": self.append_value,
                    "on_end": self.mark_complete,
                },
            )
            async for chunk in stream_body(request):
                parser.write(chunk)
                while len(self.values["file"]) > PART_BYTES:
                    await self.write_next_part()
        except FormParserError as error:
            raise build_multipart_error("the body is malformed") from error
        if not self.is_complete:
            raise build_multipart_error("the body is truncated")
        metadata = self.parse_metadata()
        await self.write_next_part()
        return metadata

    def parse_metadata(self) -> MediaMetadata:
        values = {name: self.values[name].decode("latin-1") for name in ("id", "kind")}
        try:
            return MediaMetadata.model_validate(values)
        except ValidationError as error:
            details = [{**detail, "loc": ("body", *detail["loc"])} for detail in error.errors()]
            raise RequestValidationError(details) from error
