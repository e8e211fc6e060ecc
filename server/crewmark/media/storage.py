"""Encrypted files in the media directory.

A file is a sequence of 1 MiB parts, each sealed under the file's own key with its index as
associated data. Fixed part offsets allow resumed writes and random reads.
"""

import io
import os
from collections.abc import AsyncIterator
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4

import aiofiles
from anyio import to_thread
from cryptography.hazmat.primitives.ciphers.aead import AESGCM

from crewmark.core.encryption import SEAL_OVERHEAD_BYTES, seal_bytes, unseal_bytes
from crewmark.core.settings import get_settings

PART_BYTES = 1024 * 1024
SEALED_PART_BYTES = PART_BYTES + SEAL_OVERHEAD_BYTES


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


@dataclass(frozen=True)
class EncryptedFile:
    """Without arguments, a new file with a new key."""

    storage_key: UUID = field(default_factory=uuid4)
    file_key: bytes = field(default_factory=lambda: AESGCM.generate_key(256), repr=False)

    @property
    def path(self) -> Path:
        name = self.storage_key.hex
        return get_settings().media_directory / name[:2] / name

    def write_part(self, index: int, plaintext: bytes) -> None:
        """Blocks until the part is on disk; call it in a thread."""
        self.path.parent.mkdir(parents=True, exist_ok=True)
        with open(os.open(self.path, os.O_WRONLY | os.O_CREAT, 0o600), "wb") as output:
            output.seek(index * SEALED_PART_BYTES)
            output.write(seal_bytes(AESGCM(self.file_key), plaintext, index.to_bytes(8)))
            output.flush()
            os.fsync(output.fileno())
        if index == 0:
            sync_directory(self.path.parent)

    def unseal_part(self, index: int, sealed: bytes) -> bytes:
        return unseal_bytes(AESGCM(self.file_key), sealed, index.to_bytes(8))

    def read_part(self, index: int) -> bytes:
        with self.path.open("rb") as source:
            source.seek(index * SEALED_PART_BYTES)
            return self.unseal_part(index, source.read(SEALED_PART_BYTES))

    async def stream_range(self, start: int, end: int) -> AsyncIterator[bytes]:
        """Yield the plaintext from offset `start` up to, and excluding, `end`."""
        first_index = start // PART_BYTES
        async with aiofiles.open(self.path, "rb") as source:
            await source.seek(first_index * SEALED_PART_BYTES)
            for offset in range(first_index * PART_BYTES, end, PART_BYTES):
                part = self.unseal_part(offset // PART_BYTES, await source.read(SEALED_PART_BYTES))
                yield part[max(start - offset, 0) : end - offset]

    def open_reader(self, byte_count: int) -> io.BufferedReader:
        """A blocking, seekable view of the plaintext, for decoders."""
        return io.BufferedReader(PlaintextReader(self, byte_count), PART_BYTES)

    async def delete_file(self) -> None:
        await to_thread.run_sync(lambda: self.path.unlink(missing_ok=True))


class PlaintextReader(io.RawIOBase):
    def __init__(self, file: EncryptedFile, byte_count: int) -> None:
        self.file = file
        self.byte_count = byte_count
        self.position = 0

    def readable(self) -> bool:
        return True

    def seekable(self) -> bool:
        return True

    def seek(self, offset: int, whence: int = os.SEEK_SET) -> int:
        origins = {os.SEEK_SET: 0, os.SEEK_CUR: self.position, os.SEEK_END: self.byte_count}
        self.position = max(origins[whence] + offset, 0)
        return self.position

    def readinto(self, buffer: Any) -> int:
        if self.position >= self.byte_count:
            return 0
        index, start = divmod(self.position, PART_BYTES)
        chunk = self.file.read_part(index)[start : start + len(buffer)]
        buffer[: len(chunk)] = chunk
        self.position += len(chunk)
        return len(chunk)
