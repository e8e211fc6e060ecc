"""Checks a video's real type and duration."""

from io import BufferedReader
from itertools import islice

import av

from crewmark.core.errors import TooLargeError
from crewmark.media.file_types import build_content_error

MAX_VIDEO_SECONDS = 60
# A camera that is told to stop at the limit ends a few frames after it.
VIDEO_TOLERANCE_SECONDS = 1
# Above a minute at 240 frames a second. It bounds the time and memory of the check.
MAX_FRAME_COUNT = 20_000


def measure_video_seconds(source: BufferedReader, mime: str) -> float:
    """Reads the packets' time stamps, because a streamed recording has no duration header."""
    with av.open(source, "r", format="webm" if mime == "video/webm" else "mp4") as container:
        if not container.streams.video:
            raise build_content_error("the file has no video stream")
        times = (
            float(packet.pts * packet.time_base)
            for packet in container.demux(container.streams.video[0])
            if packet.pts is not None and packet.time_base is not None
        )
        packet_times = list(islice(times, MAX_FRAME_COUNT + 1))
    if len(packet_times) > MAX_FRAME_COUNT:
        raise TooLargeError("video_too_long", f"the video has over {MAX_FRAME_COUNT} frames")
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
