"""Uploads in parts of PART_BYTES, which continue from `Media.received_bytes`."""

from uuid import UUID

from anyio import to_thread
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.database import fetch_record
from crewmark.core.errors import ConflictError, InvalidInputError
from crewmark.core.principal import Principal
from crewmark.media.file_types import check_media_size, detect_mime_type
from crewmark.media.inspection import check_content
from crewmark.media.models import Media
from crewmark.media.schemas import UploadInput
from crewmark.media.service import get_encrypted_file, insert_media
from crewmark.media.storage import PART_BYTES, EncryptedFile


async def start_upload(db: AsyncSession, owner: Principal, body: UploadInput) -> Media:
    check_media_size(body.kind, body.byte_count)
    file = EncryptedFile()
    media = Media(
        **body.model_dump(),
        org_id=owner.org_id,
        owner_id=owner.id,
        mime="application/octet-stream",
        storage_key=file.storage_key,
        file_key=file.file_key,
        uploaded=False,
    )
    return await insert_media(db, media)


async def append_part(
    db: AsyncSession, owner: Principal, media_id: UUID, *, offset: int, part: bytes
) -> Media:
    """A part below `received_bytes` is a retry and is ignored, so stored bytes never change."""
    statement = select(Media).where(Media.id == media_id, Media.owner_id == owner.id)
    media = await fetch_record(db, statement.with_for_update(key_share=True))
    if media.uploaded or offset < media.received_bytes:
        return media
    if offset > media.received_bytes:
        raise ConflictError(
            "offset_mismatch",
            f"offset={offset} does not match received_bytes={media.received_bytes}",
        )
    expected_length = min(PART_BYTES, media.byte_count - offset)
    if len(part) != expected_length:
        raise InvalidInputError(
            "invalid_part", f"the part at offset={offset} must have {expected_length} bytes"
        )
    if offset == 0:
        media.mime = detect_mime_type(media.kind, part)
    file = get_encrypted_file(media)
    await to_thread.run_sync(file.write_part, offset // PART_BYTES, part)
    media.received_bytes += len(part)
    if media.received_bytes == media.byte_count:
        # After a refusal the upload stays incomplete until `delete_unused_media` removes it.
        await check_content(file, mime=media.mime, byte_count=media.byte_count)
        media.uploaded = True
    return media
