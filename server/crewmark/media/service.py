from collections.abc import Mapping
from typing import NamedTuple
from uuid import UUID

from fastapi import Request
from sqlalchemy import any_, bindparam, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from crewmark.core.database import UUID_ARRAY, fetch_record, fetch_rows, mark_prepared
from crewmark.core.errors import ConflictError, InvalidInputError
from crewmark.core.principal import Principal
from crewmark.media.file_types import detect_mime_type
from crewmark.media.inspection import check_content
from crewmark.media.models import Media, MediaKind
from crewmark.media.multipart import MultipartUpload
from crewmark.media.schemas import MediaOutput
from crewmark.media.storage import EncryptedFile

INSERT_MEDIA = mark_prepared(insert(Media).on_conflict_do_nothing().returning(col(Media.id)))
ATTACH_MEDIA = mark_prepared(
    update(Media)
    .where(col(Media.id) == any_(bindparam("media_ids", type_=UUID_ARRAY)))
    .where(col(Media.owner_id) == bindparam("user_id"), col(Media.uploaded))
    .values(attached=True)
    .returning(col(Media.id), col(Media.kind))
)


class MediaReference(NamedTuple):
    id: UUID
    kind: MediaKind


def get_encrypted_file(media: Media) -> EncryptedFile:
    return EncryptedFile(media.storage_key, media.file_key)


async def insert_media(db: AsyncSession, media: Media) -> Media:
    """Return `media`, or the stored row when this is a retry of the same upload."""
    if await fetch_rows(db, INSERT_MEDIA, media.model_dump()):
        return media
    stored = await fetch_record(db, select(Media).where(Media.id == media.id))
    identity = {"owner_id", "kind", "byte_count"}
    if stored.model_dump(include=identity) != media.model_dump(include=identity):
        raise ConflictError("id_conflict", f"media id={media.id} is used by another file")
    return stored


async def receive_media(db: AsyncSession, owner: Principal, request: Request) -> MediaOutput:
    file = EncryptedFile()
    upload = MultipartUpload(file)
    stored = None
    try:
        metadata = await upload.receive_body(request)
        mime = detect_mime_type(metadata.kind, upload.first_part)
        await check_content(file, mime=mime, byte_count=upload.byte_count)
        media = Media(
            id=metadata.id,
            org_id=owner.org_id,
            owner_id=owner.id,
            kind=metadata.kind,
            mime=mime,
            byte_count=upload.byte_count,
            received_bytes=upload.byte_count,
            storage_key=file.storage_key,
            file_key=file.file_key,
        )
        stored = await insert_media(db, media)
        if not stored.uploaded:
            raise ConflictError("id_conflict", f"media id={media.id} is being uploaded in parts")
    finally:
        if stored is None or stored.storage_key != file.storage_key:
            await file.delete_file()
    return MediaOutput.model_validate(stored)


async def attach_media(
    db: AsyncSession, owner: Principal, references: Mapping[str, MediaReference]
) -> None:
    """Mark `owner`'s uploads as used by a record. The keys are the field paths for errors."""
    if not references:
        return
    parameters = {"media_ids": [item.id for item in references.values()], "user_id": owner.id}
    available = {MediaReference(*row) for row in await fetch_rows(db, ATTACH_MEDIA, parameters)}
    missing = {path: item.id for path, item in references.items() if item not in available}
    if missing:
        raise InvalidInputError(
            "media_missing",
            f"no upload of the expected kind for ids {', '.join(map(str, missing.values()))}",
            fields=dict.fromkeys(missing, "media_missing"),
        )
