"""Drawing in layout points, which are scaled up for high-density screens and print."""

from io import BytesIO
from math import dist

from PIL import Image, ImageDraw, ImageFont

from crewmark.printing.style import BOLD_FONT, FONT_PATHS
from crewmark.printing.text import replace_missing_glyphs

PIXELS_PER_POINT = 3
FONT_POINTS = 12
DASH_POINTS = 3

Point = tuple[float, float]


def convert_to_pixels(*points: float) -> list[int]:
    return [round(value * PIXELS_PER_POINT) for value in points]


def compute_bounds(centre: Point, radius: float) -> list[int]:
    x, y = centre
    return convert_to_pixels(x - radius, y - radius, x + radius, y + radius)


class MapCanvas:
    def __init__(self, width: int, height: int, background: str) -> None:
        self.background = background
        size = (width * PIXELS_PER_POINT, height * PIXELS_PER_POINT)
        self.image = Image.new("RGB", size, background)
        self.draw = ImageDraw.Draw(self.image, "RGBA")
        # Not shared: FreeType faces are not safe to use from several threads.
        self.font = ImageFont.truetype(FONT_PATHS[BOLD_FONT], FONT_POINTS * PIXELS_PER_POINT)

    def draw_circle(self, centre: Point, radius: float, fill: str) -> None:
        self.draw.ellipse(compute_bounds(centre, radius), fill)

    def draw_square(
        self, centre: Point, radius: float, fill: str | None, outline: str | None = None
    ) -> None:
        corner_radius = 4 * PIXELS_PER_POINT
        bounds = compute_bounds(centre, radius)
        self.draw.rounded_rectangle(bounds, corner_radius, fill, outline, PIXELS_PER_POINT)

    def draw_line(self, points: list[Point], colour: str) -> None:
        pixels = [value for point in points for value in convert_to_pixels(*point)]
        self.draw.line(pixels, colour, PIXELS_PER_POINT + 1)

    def draw_dashed_line(self, start: Point, end: Point, colour: str) -> None:
        step_count = max(1, round(dist(start, end) / DASH_POINTS))
        x_step, y_step = (end[0] - start[0]) / step_count, (end[1] - start[1]) / step_count
        steps = [(start[0] + x_step * i, start[1] + y_step * i) for i in range(step_count + 1)]
        for index in range(0, step_count, 2):
            self.draw_line(steps[index : index + 2], colour)

    def draw_dashed_circle(self, centre: Point, radius: float, colour: str) -> None:
        dash_count = max(8, round(radius * 0.8))
        bounds, period = compute_bounds(centre, radius), 360 / dash_count
        for index in range(dash_count):
            self.draw.arc(bounds, index * period, (index + 0.5) * period, colour, PIXELS_PER_POINT)

    def measure_text(self, text: str) -> float:
        return self.font.getlength(text) / PIXELS_PER_POINT

    def truncate_text(self, text: str, max_width: float) -> str:
        text = replace_missing_glyphs(text)
        while self.measure_text(text) > max_width:
            text = text.removesuffix("…")[:-1].rstrip() + "…"
        return text

    def draw_text(self, position: Point, text: str, colour: str, anchor: str = "mm") -> None:
        """The halo in the background colour keeps it legible over lines."""
        x, y = convert_to_pixels(*position)
        self.draw.text(
            (x, y), text, colour, self.font, anchor, stroke_width=5, stroke_fill=self.background
        )

    def paste_square(self, centre: Point, radius: float, image: Image.Image) -> None:
        mask = Image.new("L", image.size)
        ImageDraw.Draw(mask).rounded_rectangle((0, 0, *image.size), 4 * PIXELS_PER_POINT, 255)
        left, top, *_ = compute_bounds(centre, radius)
        self.image.paste(image, (left, top), mask)

    def encode_png(self) -> bytes:
        output = BytesIO()
        self.image.quantize(64, Image.Quantize.FASTOCTREE).save(output, "PNG")
        return output.getvalue()
