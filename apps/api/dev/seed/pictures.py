"""Pictures for the seed, drawn in code. Each function returns JPEG bytes."""

import math
from collections.abc import Sequence
from io import BytesIO

from PIL import Image, ImageDraw, ImageFont

NAVY, BLUE, SKY, MIST, WHITE = "#0f2a43", "#1264a3", "#6cb4ee", "#e8f1f9", "#ffffff"
TEAL, AMBER, CORAL, SAND, SLATE = "#0f766e", "#f5b041", "#e8604c", "#fbf3e4", "#c9d6e3"

# Pillow does not antialias shapes, so they are drawn at this scale and then reduced.
SUPERSAMPLING = 2

Box = tuple[float, float, float, float]


class Canvas:
    def __init__(self, width: int, height: int, color: str) -> None:
        self._image = Image.new("RGB", (width * SUPERSAMPLING, height * SUPERSAMPLING), color)
        self._draw = ImageDraw.Draw(self._image)

    def draw_box(self, box: Box, color: str, radius: int = 0) -> None:
        """`box` is (left, top, width, height)."""
        left, top, width, height = (value * SUPERSAMPLING for value in box)
        corners = (left, top, left + width, top + height)
        self._draw.rounded_rectangle(corners, radius * SUPERSAMPLING, color)

    def draw_circle(self, x: float, y: float, radius: float, color: str) -> None:
        self._draw.circle((x * SUPERSAMPLING, y * SUPERSAMPLING), radius * SUPERSAMPLING, color)

    def draw_polygon(self, points: Sequence[tuple[float, float]], color: str) -> None:
        self._draw.polygon([(x * SUPERSAMPLING, y * SUPERSAMPLING) for x, y in points], color)

    def draw_text(self, x: float, y: float, text: str, size: int, color: str) -> None:
        """(`x`, `y`) is the center of the text."""
        font = ImageFont.load_default(size * SUPERSAMPLING)
        center = (x * SUPERSAMPLING, y * SUPERSAMPLING)
        self._draw.text(center, text, color, font, "mm", stroke_width=size // 30)

    def encode_jpeg(self) -> bytes:
        output = BytesIO()
        self._image.reduce(SUPERSAMPLING).save(output, "JPEG", quality=92, subsampling=0)
        return output.getvalue()


def draw_logo(background: str, foreground: str, accent: str) -> bytes:
    canvas = Canvas(800, 800, background)
    canvas.draw_box((300, 210, 290, 60), foreground, 30)
    canvas.draw_box((210, 305, 330, 60), accent, 30)
    canvas.draw_box((270, 400, 200, 60), foreground, 30)
    canvas.draw_circle(530, 430, 30, accent)
    canvas.draw_text(400, 570, "northwind", 92, foreground)
    return canvas.encode_jpeg()


def draw_palette() -> bytes:
    canvas = Canvas(1000, 750, WHITE)
    swatches = [(NAVY, WHITE), (BLUE, WHITE), (SKY, NAVY), (AMBER, NAVY), (CORAL, WHITE)]
    for index, (color, text_color) in enumerate(swatches):
        canvas.draw_box((index * 200, 0, 200, 750), color)
        canvas.draw_text(index * 200 + 100, 680, color.upper(), 30, text_color)
    return canvas.encode_jpeg()


def draw_landscape(sky: str, sun: str, ridges: Sequence[str], *, title: str = "") -> bytes:
    """With a `title`, an upright poster."""
    width, height = (750, 1000) if title else (1000, 750)
    canvas = Canvas(width, height, sky)
    canvas.draw_circle(width * 0.64, height * 0.46, 130, sun)
    for index, color in enumerate(ridges):
        base = height * (0.54 + index * 0.11)
        phase = index * 2.1 + len(title) + int(sky[1:3], 16)
        ridge = [
            (x, base + 42 * math.sin(x / 150 + phase) + 14 * math.sin(x / 61 + phase * 2))
            for x in range(0, width + 5, 5)
        ]
        canvas.draw_polygon([*ridge, (width, height), (0, height)], color)
    if title:
        canvas.draw_text(width / 2, 210, title, 110, ridges[-1])
    return canvas.encode_jpeg()


def draw_pricing_page() -> bytes:
    canvas = _draw_window(MIST, "Simple pricing")
    for index, (plan, price) in enumerate([("Solo", "$0"), ("Team", "$12"), ("Studio", "$24")]):
        left = 125 + index * 255
        fill, text, line = (BLUE, WHITE, SKY) if plan == "Team" else (MIST, NAVY, SLATE)
        canvas.draw_box((left, 250, 240, 390), fill, 20)
        canvas.draw_text(left + 120, 300, plan, 30, text)
        canvas.draw_text(left + 120, 375, price, 72, text)
        for line_index, width in enumerate([170, 130, 150]):
            canvas.draw_box((left + 35, 450 + line_index * 30, width, 12), line, 6)
        canvas.draw_box((left + 35, 565, 170, 46), AMBER if plan == "Team" else NAVY, 12)
    return canvas.encode_jpeg()


def draw_board() -> bytes:
    canvas = _draw_window(TEAL, "Every project in one place")
    for index, (color, card_count) in enumerate([(SKY, 3), (AMBER, 2), (TEAL, 3)]):
        left = 125 + index * 255
        canvas.draw_box((left, 250, 240, 390), MIST, 16)
        canvas.draw_box((left + 20, 272, 90, 14), color, 7)
        for card_index in range(card_count):
            top = 308 + card_index * 108
            canvas.draw_box((left + 14, top, 212, 96), WHITE, 12)
            canvas.draw_box((left + 32, top + 22, 160 - card_index * 30, 12), NAVY, 6)
            canvas.draw_box((left + 32, top + 56, 64, 20), color, 6)
            canvas.draw_circle(left + 196, top + 66, 14, CORAL if card_index % 2 else BLUE)
    return canvas.encode_jpeg()


def draw_chart(title: str, values: Sequence[int]) -> bytes:
    canvas = _draw_window(NAVY, title)
    step = 740 / len(values)
    for index, value in enumerate(values):
        height = 330 * value / max(values)
        left = 140 + index * step
        color = CORAL if index == len(values) - 1 else SKY
        canvas.draw_box((left, 630 - height, step - 20, height), color, 12)
        canvas.draw_text(left + step / 2 - 10, 605 - height, str(value), 28, NAVY)
    return canvas.encode_jpeg()


def _draw_window(background: str, title: str) -> Canvas:
    canvas = Canvas(1000, 750, background)
    canvas.draw_box((80, 70, 840, 610), WHITE, 24)
    for index, color in enumerate([CORAL, AMBER, TEAL]):
        canvas.draw_circle(118 + index * 28, 106, 8, color)
    canvas.draw_text(500, 180, title, 48, NAVY)
    return canvas
