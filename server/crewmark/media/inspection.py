"""Checks a complete file's content before its upload is confirmed."""

import re
from contextlib import AbstractContextManager, closing, nullcontext
from io import BytesIO
from threading import Lock
from typing import BinaryIO

from anyio import CapacityLimiter, to_thread
from PIL import Image

from crewmark.core.errors import TooLargeError
from crewmark.media.file_types import IMAGE_TYPES, MEBIBYTE, VIDEO_TYPES, build_content_error
from crewmark.media.storage import EncryptedFile

IMAGE_FORMATS = ("JPEG", "PNG")
MAX_IMAGE_PIXELS = 50_000_000
LARGE_IMAGE_PIXELS = 8_000_000
# Within scan data, 0xFF is followed only by a stuffed zero or a restart marker.
JPEG_SCAN_TERMINATOR = re.compile(rb"\xff[^\x00\xd0-\xd7]")
JPEG_END_MARKER = b"\xff\xd9"

# Decoding and scaling take up to 8 bytes per pixel, so these bound the memory of a process.
decoder_limiter = CapacityLimiter(4)
large_image_lock = Lock()
# malloc keeps Pillow's default blocks of 16 MiB in each thread's arena after they are freed.
# One block for a whole image is mapped by itself, and goes back to the system.
Image.core.set_block_size(256 * MEBIBYTE)  # type: ignore[attr-defined]


def reserve_image_memory(image: Image.Image) -> AbstractContextManager[object]:
    """Large images are decoded one at a time. Close `image` before the block ends."""
    return large_image_lock if image.width * image.height > LARGE_IMAGE_PIXELS else nullcontext()


def remove_scan_data(source: BinaryIO) -> BinaryIO:
    """Return a complete single-scan JPEG without its scan data, and any other JPEG unchanged.

    libjpeg fails on bad headers and on truncation, but only warns about bad scan data. So the
    result decodes whenever `source` does, and no other time, at a fraction of the cost.
    """
    Image.open(source, formats=["JPEG"])
    scan_offset = source.tell()
    source.seek(0)
    content = source.read()
    terminator = JPEG_SCAN_TERMINATOR.search(content, scan_offset)
    is_complete = terminator is not None and terminator[0] == JPEG_END_MARKER
    return BytesIO(content[:scan_offset] + JPEG_END_MARKER if is_complete else content)


def check_image(source: BinaryIO, mime: str) -> None:
    too_large = TooLargeError("image_too_large", f"images are limited to {MAX_IMAGE_PIXELS} pixels")
    try:
        if mime == "image/jpeg":
            source = remove_scan_data(source)
        with Image.open(source, formats=IMAGE_FORMATS) as image:
            if image.width * image.height > MAX_IMAGE_PIXELS:
                raise too_large
            with reserve_image_memory(image), closing(image):
                # Decodes a JPEG at an eighth of its size.
                image.draft(None, (1, 1))
                image.load()
    except Image.DecompressionBombError as error:
        raise too_large from error
    except (OSError, SyntaxError, ValueError) as error:
        raise build_content_error("the image cannot be decoded") from error


async def check_content(file: EncryptedFile, *, mime: str, byte_count: int) -> None:
    with file.open_reader(byte_count) as source:
        if mime in IMAGE_TYPES:
            await to_thread.run_sync(check_image, source, mime, limiter=decoder_limiter)
        elif mime in VIDEO_TYPES:
            # Imported on first use: FFmpeg takes 15 MiB of each process that loads it.
            from crewmark.media.videos import check_video

            await to_thread.run_sync(check_video, source, mime, limiter=decoder_limiter)
