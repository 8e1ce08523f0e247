"""Reads untrusted images. Every function returns None for content that it cannot decode."""

from collections.abc import Callable
from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import ExifTags, Image, ImageOps

# A decoded pixel takes 4 bytes. The limit admits the 50-megapixel photos of current phones.
MAX_PIXEL_COUNT = 52_000_000
THUMBNAIL_EDGE_PIXELS = 720
AVATAR_EDGE_PIXELS = 384
RENDERED_MIME = "image/webp"

# Both phone platforms display these formats. Pillow's other decoders never receive user content.
_FORMATS = ("JPEG", "PNG", "GIF", "WEBP")
_EXIF_QUARTER_TURNS = (5, 6, 7, 8)
_DECODING_ERRORS = (OSError, ValueError, SyntaxError, EOFError, Image.DecompressionBombError)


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
    def downscale_image(image: Image.Image) -> Image.Image:
        image.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS))
        return image

    return _render_image(content, THUMBNAIL_EDGE_PIXELS, downscale_image)


def render_avatar(content: IO[bytes]) -> bytes | None:
    """Crop to the central square."""
    size = (AVATAR_EDGE_PIXELS, AVATAR_EDGE_PIXELS)
    return _render_image(content, AVATAR_EDGE_PIXELS, lambda image: ImageOps.fit(image, size))


def _open_image(content: IO[bytes]) -> Image.Image:
    image = Image.open(content, formats=_FORMATS)
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError(f"size {image.size} exceeds MAX_PIXEL_COUNT")
    return image


def _render_image(
    content: IO[bytes], edge_pixels: int, resize: Callable[[Image.Image], Image.Image]
) -> bytes | None:
    """Return upright WebP bytes without EXIF data."""
    output = BytesIO()
    try:
        image = _open_image(content)
        # Lets a JPEG decode at a reduced scale.
        image.draft(None, (edge_pixels, edge_pixels))
        ImageOps.exif_transpose(image, in_place=True)
        # The profile of a CMYK or grayscale image does not describe the converted pixels.
        profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None
        image = image.convert("RGBA" if image.has_transparency_data else "RGB")
        resize(image).save(output, "WEBP", quality=80, method=2, icc_profile=profile)
    except _DECODING_ERRORS:
        return None
    return output.getvalue()
