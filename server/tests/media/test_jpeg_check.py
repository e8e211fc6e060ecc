from io import BytesIO
from random import Random

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import Image

from crewmark.core.errors import TooLargeError, UnsupportedTypeError
from crewmark.media.inspection import check_image, remove_scan_data

ENCODINGS = {
    "baseline": {},
    "optimised": {"optimize": True},
    "progressive": {"progressive": True},
    "restart markers": {"restart_marker_rows": 1},
}


def create_jpeg(**options):
    output = BytesIO()
    Image.frombytes("RGB", (48, 48), Random(0).randbytes(48 * 48 * 3)).save(
        output, "JPEG", **options
    )
    return output.getvalue()


def is_accepted(content):
    try:
        check_image(BytesIO(content), "image/jpeg")
    except (UnsupportedTypeError, TooLargeError):
        return False
    return True


def is_decodable(content):
    try:
        Image.open(BytesIO(content), formats=["JPEG"]).load()
    except (OSError, SyntaxError, ValueError):
        return False
    return True


def test_scan_data_is_removed_from_a_complete_jpeg():
    content = create_jpeg()

    shortened = remove_scan_data(BytesIO(content)).read()

    assert shortened == content[: content.index(b"\xff\xda") + 14] + b"\xff\xd9"


@pytest.mark.parametrize("options", ENCODINGS.values(), ids=ENCODINGS)
def test_jpeg_with_a_trailer_is_accepted(options):
    assert is_accepted(create_jpeg(**options) + b"motion photo \xff\xc0")


@pytest.mark.parametrize("options", ENCODINGS.values(), ids=ENCODINGS)
def test_truncated_jpeg_is_refused(options):
    assert not is_accepted(create_jpeg(**options)[:-200])


@pytest.mark.parametrize("options", ENCODINGS.values(), ids=ENCODINGS)
@settings(derandomize=True, max_examples=150, deadline=None)
@given(data=st.data())
def test_damaged_jpeg_is_accepted_only_when_it_decodes(options, data):
    content = bytearray(create_jpeg(**options))
    content[data.draw(st.integers(0, len(content) - 1))] = data.draw(st.integers(0, 255))

    assert is_accepted(content) == is_decodable(content)
