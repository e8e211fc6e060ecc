from contextlib import closing
from io import BytesIO

from PIL import Image, ImageOps

from crewmark.media.inspection import IMAGE_FORMATS, reserve_image_memory
from crewmark.media.models import Media
from crewmark.media.storage import EncryptedFile

JPEG_QUALITY = 80


def render_jpeg(media: Media, max_edge_pixels: int) -> bytes:
    """Scale an image down, upright, on white and without metadata. Blocks; call it in a thread."""
    file = EncryptedFile(media.storage_key, media.file_key)
    image = Image.open(file.open_reader(media.byte_count), formats=IMAGE_FORMATS)
    with reserve_image_memory(image):
        # Scaling makes another copy at full size, so the decoded original is freed first.
        with closing(image):
            image.draft(None, (max_edge_pixels, max_edge_pixels))
            scaled = image.convert("RGBA")
        scaled.thumbnail((max_edge_pixels, max_edge_pixels))
    scaled = ImageOps.exif_transpose(scaled)
    canvas = Image.new("RGB", scaled.size, "white")
    canvas.paste(scaled, mask=scaled)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
