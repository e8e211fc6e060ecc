"""Checks a complete file's content before its upload is confirmed."""

from io import BufferedReader

import av
from anyio import CapacityLimiter, to_thread
from PIL import Image

from crewmark.core.errors import TooLargeError, UnsupportedTypeError
from crewmark.media.file_types import IMAGE_TYPES, VIDEO_TYPES
from crewmark.media.storage import EncryptedFile

IMAGE_FORMATS = ("JPEG", "PNG")
MAX_IMAGE_PIXELS = 50_000_000
MAX_VIDEO_SECONDS = 60
# A camera that is told to stop at the limit ends a few frames after it.
VIDEO_TOLERANCE_SECONDS = 1

# A decoded image takes up to 4 bytes per pixel, so this bounds the memory of a process.
decoder_limiter = CapacityLimiter(4)


def build_content_error(reason: str) -> UnsupportedTypeError:
    return UnsupportedTypeError("unsupported_file", reason)


def check_image(source: BufferedReader) -> None:
    too_large = TooLargeError("image_too_large", f"images are limited to {MAX_IMAGE_PIXELS} pixels")
    try:
        with Image.open(source, formats=IMAGE_FORMATS) as image:
            if image.width * image.height > MAX_IMAGE_PIXELS:
                raise too_large
            # Decodes a JPEG at an eighth of its size.
            image.draft(None, (1, 1))
            image.load()
    except Image.DecompressionBombError as error:
        raise too_large from error
    except (OSError, SyntaxError, ValueError) as error:
        raise build_content_error("the image cannot be decoded") from error


def measure_video_seconds(source: BufferedReader, mime: str) -> float:
    """Reads the packets' time stamps, because a streamed recording has no duration header."""
    with av.open(source, "r", format="webm" if mime == "video/webm" else "mp4") as container:
        if not container.streams.video:
            raise build_content_error("the file has no video stream")
        packet_times = [
            float(packet.pts * packet.time_base)
            for packet in container.demux(container.streams.video[0])
            if packet.pts is not None and packet.time_base is not None
        ]
    if not packet_times:
        raise build_content_error("the video has no frames")
    # A trimmed video keeps undisplayed packets at negative times.
    return max(packet_times) - max(min(packet_times), 0)


def check_video(source: BufferedReader, mime: str) -> None:
    try:
        seconds = measure_video_seconds(source, mime)
    except (av.FFmpegError, UnicodeDecodeError) as error:
        raise build_content_error("the video cannot be read") from error
    if seconds > MAX_VIDEO_SECONDS + VIDEO_TOLERANCE_SECONDS:
        raise TooLargeError(
            "video_too_long", f"duration={seconds:.1f} exceeds {MAX_VIDEO_SECONDS} seconds"
        )


async def check_content(file: EncryptedFile, *, mime: str, byte_count: int) -> None:
    with file.open_reader(byte_count) as source:
        if mime in IMAGE_TYPES:
            await to_thread.run_sync(check_image, source, limiter=decoder_limiter)
        elif mime in VIDEO_TYPES:
            await to_thread.run_sync(check_video, source, mime, limiter=decoder_limiter)
