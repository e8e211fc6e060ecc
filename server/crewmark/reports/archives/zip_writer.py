"""Writes a ZIP straight into an encrypted file, so that no plaintext reaches the disk."""

import io
from collections.abc import AsyncIterable
from datetime import datetime
from typing import Any
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from anyio import to_thread

from crewmark.media.storage import PART_BYTES, EncryptedFile


class PartWriter(io.RawIOBase):
    """Not seekable, which makes `ZipFile` write each entry in one pass."""

    def __init__(self, file: EncryptedFile) -> None:
        self.file = file
        self.pending = bytearray()
        self.part_index = 0
        self.byte_count = 0

    def write(self, data: Any) -> int:
        self.pending += data
        self.byte_count += len(data)
        while len(self.pending) >= PART_BYTES:
            self.write_next_part()
        return len(data)

    def write_next_part(self) -> None:
        self.file.write_part(self.part_index, bytes(self.pending[:PART_BYTES]))
        del self.pending[:PART_BYTES]
        self.part_index += 1


class EncryptedZipWriter:
    def __init__(self, file: EncryptedFile, modified_at: datetime) -> None:
        self.output = PartWriter(file)
        self.zip_file = ZipFile(self.output, "w")
        self.modified_at = modified_at

    def build_entry(self, name: str) -> ZipInfo:
        entry = ZipInfo(name, self.modified_at.timetuple()[:6])
        entry.compress_type = ZIP_DEFLATED
        return entry

    async def add_bytes(self, name: str, content: bytes) -> None:
        await to_thread.run_sync(self.zip_file.writestr, self.build_entry(name), content)

    async def add_stream(self, name: str, chunks: AsyncIterable[bytes]) -> None:
        with self.zip_file.open(self.build_entry(name), "w") as entry:
            async for chunk in chunks:
                await to_thread.run_sync(entry.write, chunk)

    async def finish_file(self) -> int:
        """Return the plaintext size."""
        await to_thread.run_sync(self.zip_file.close)
        if self.output.pending:
            await to_thread.run_sync(self.output.write_next_part)
        return self.output.byte_count
