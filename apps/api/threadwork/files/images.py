"""Reads untrusted images. Every function returns None for content that it cannot decode."""

import math
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import ExifTags, Image, ImageOps

# A decoded pixel takes 4 bytes. The limit admits the 50-megapixel photos of current phones.
MAX_PIXEL_COUNT = 52_000_000
# The WebP decoder keeps four copies of each pixel.
MAX_WEBP_PIXEL_COUNT = 25_000_000
# JPEG's own maximum. Decoders allocate memory per row and per column.
MAX_EDGE_PIXELS = 65_535
THUMBNAIL_EDGE_PIXELS = 720
AVATAR_EDGE_PIXELS = 384
RENDERED_MIME = "image/webp"

# Both phone platforms display these formats. Pillow's other decoders never receive user content.
_FORMATS = ("JPEG", "PNG", "GIF", "WEBP")
_EXIF_QUARTER_TURNS = (5, 6, 7, 8)
_DECODING_ERRORS = (OSError, ValueError, SyntaxError, EOFError, Image.DecompressionBombError)
_STRIP_PIXEL_COUNT = 1_000_000

# One decoded image per process. With a lock, each thread's allocator could retain that much memory.
_executor = ThreadPoolExecutor(1, "image")


@dataclass(frozen=True)
class ImageInfo:
    """`width` and `height` are as displayed, after EXIF rotation."""

    mime: str
    width: int
    height: int


def read_image_info(content: IO[bytes]) -> ImageInfo | None:
    """Read the header only, without decoding pixels."""
    try:
        image = _open_image(content)
        # Without this check, `getexif` decodes a whole PNG to look for trailing metadata.
        orientation = "exif" in image.info and image.getexif().get(ExifTags.Base.Orientation)
    except _DECODING_ERRORS:
        return None
    width, height = image.size
    if orientation in _EXIF_QUARTER_TURNS:
        width, height = height, width
    # Pillow reports a JPEG with a depth map or HDR layer as MPO.
    subtype = "jpeg" if image.format == "MPO" else str(image.format).lower()
    return ImageInfo(f"image/{subtype}", width, height)


def render_thumbnail(content: IO[bytes]) -> bytes | None:
    return _executor.submit(_render_image, content, THUMBNAIL_EDGE_PIXELS, is_square=False).result()


def render_avatar(content: IO[bytes]) -> bytes | None:
    """Crop to the central square."""
    return _executor.submit(_render_image, content, AVATAR_EDGE_PIXELS, is_square=True).result()


def _open_image(content: IO[bytes]) -> Image.Image:
    image = Image.open(content, formats=_FORMATS)
    max_pixel_count = MAX_WEBP_PIXEL_COUNT if image.format == "WEBP" else MAX_PIXEL_COUNT
    if image.width * image.height > max_pixel_count or max(image.size) > MAX_EDGE_PIXELS:
        raise Image.DecompressionBombError(
            f"size {image.size} exceeds the limit for {image.format}"
        )
    return image


def _render_image(content: IO[bytes], edge_pixels: int, *, is_square: bool) -> bytes | None:
    """Return upright WebP bytes without EXIF data."""
    output, size = BytesIO(), (edge_pixels, edge_pixels)
    try:
        source = _open_image(content)
        # Lets a JPEG decode at a reduced scale.
        source.draft(None, size)
        # The profile of a CMYK or grayscale image does not describe the converted pixels.
        profile = source.info.get("icc_profile") if source.mode in ("RGB", "RGBA") else None
        # Leaves at least twice the final size, for the resampling below.
        source_edge_pixels = min(source.size) if is_square else max(source.size)
        image = _reduce_image(source, max(1, source_edge_pixels // (2 * edge_pixels)), is_square)
        image.getexif()[ExifTags.Base.Orientation] = source.getexif().get(
            ExifTags.Base.Orientation, 1
        )
        ImageOps.exif_transpose(image, in_place=True)
        image = image.resize(size if is_square else _fit_size(image.size, edge_pixels))
        image.save(output, "WEBP", quality=80, method=2, icc_profile=profile)
    except _DECODING_ERRORS:
        return None
    return output.getvalue()


def _fit_size(size: tuple[int, int], edge_pixels: int) -> tuple[int, int]:
    """Unlike `Image.thumbnail`, never rounds a side to 0, which WebP cannot encode."""
    scale = min(1, edge_pixels / max(size))
    return max(1, round(size[0] * scale)), max(1, round(size[1] * scale))


def _reduce_image(source: Image.Image, factor: int, is_square: bool) -> Image.Image:
    """An RGB or RGBA copy of `source`, or of its central square, `factor` times smaller.

    It works in strips, because `crop`, `convert` and `reduce` each copy all the pixels they get.
    """
    width, height = (min(source.size),) * 2 if is_square else source.size
    left, top = (source.width - width) // 2, (source.height - height) // 2
    mode = "RGBA" if source.has_transparency_data else "RGB"
    reduced = Image.new(mode, (math.ceil(width / factor), math.ceil(height / factor)))
    strip_height = factor * math.ceil(_STRIP_PIXEL_COUNT / (width * factor))
    for offset in range(0, height, strip_height):
        box = (left, top + offset, left + width, top + min(offset + strip_height, height))
        reduced.paste(source.crop(box).convert(mode).reduce(factor), (0, offset // factor))
    return reduced
