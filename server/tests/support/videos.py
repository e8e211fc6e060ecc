import os
from io import BytesIO

import av

CODECS = {"mp4": "mpeg4", "webm": "libvpx"}


def create_video(seconds=2, container_format="mp4", frame_rate=1, **options):
    """A silent video of `frame_rate` frames per second."""
    output = BytesIO()
    with av.open(output, "w", format=container_format, options=options) as container:
        stream = container.add_stream(CODECS[container_format], rate=frame_rate)
        stream.cctx.width = stream.cctx.height = 32
        for _ in range(seconds * frame_rate):
            container.mux(stream.encode(av.VideoFrame(32, 32, "yuv420p")))
        container.mux(stream.encode())
    return output.getvalue()


def pad_video(video, byte_count):
    """Append an MP4 `free` box of random bytes, so that the file has `byte_count` bytes."""
    box_length = byte_count - len(video)
    return video + box_length.to_bytes(4) + b"free" + os.urandom(box_length - 8)
