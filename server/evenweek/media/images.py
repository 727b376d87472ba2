"""Re-encodes an upload as WebP, so that nothing but its pixels is stored."""

import math
import struct
from contextlib import suppress
from http import HTTPStatus
from io import BytesIO

from anyio import CapacityLimiter, to_thread
from fastapi import UploadFile
from PIL import Image, ImageCms, ImageOps

from evenweek.errors import ApiError

MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_STORED_SIDE = 1600
WEBP_QUALITY = 80

# Decoding the largest image takes several hundred MB, so each worker decodes one at a time.
decoding_limiter = CapacityLimiter(1)


async def convert_upload(file: UploadFile) -> bytes:
    image_bytes = await file.read()
    if len(image_bytes) > MAX_IMAGE_BYTES:
        raise create_size_error(f"file must be at most {MAX_IMAGE_BYTES} bytes, received {len(image_bytes)}")
    return await to_thread.run_sync(convert_to_webp, image_bytes, limiter=decoding_limiter)


def convert_to_webp(image_bytes: bytes) -> bytes:
    try:
        image = decode_image(image_bytes)
    except Image.DecompressionBombError:
        raise create_size_error(f"file must have at most {MAX_PIXEL_COUNT} pixels") from None
    # Pillow's decoders report a corrupt file with any of these.
    except (OSError, SyntaxError, ValueError):
        raise create_content_error(f"file must be a complete image of type {', '.join(ACCEPTED_FORMATS)}") from None

    output = BytesIO()
    image.save(output, "WEBP", quality=WEBP_QUALITY, exif=b"", xmp=b"", icc_profile=b"")
    return output.getvalue()


def decode_image(image_bytes: bytes) -> Image.Image:
    """Return the image upright and at most MAX_STORED_SIDE pixels wide and high."""
    with Image.open(BytesIO(image_bytes), formats=ACCEPTED_FORMATS) as source:
        # Only the header has been read so far.
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        # A JPEG can be decoded at a reduced scale, which is several times faster.
        scale = MAX_STORED_SIDE / max(source.size)
        source.draft(None, (math.ceil(source.width * scale), math.ceil(source.height * scale)))
        image = convert_to_rgb(source)
    image.thumbnail((MAX_STORED_SIDE, MAX_STORED_SIDE))
    if 0 in image.size:
        raise create_content_error(f"file must have an aspect ratio of at most {MAX_STORED_SIDE}:1")
    # Damaged EXIF data is no reason to refuse an image whose pixels decode.
    with suppress(LookupError, TypeError, struct.error):
        ImageOps.exif_transpose(image, in_place=True)
    apply_colour_profile(image)
    return image


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Pillow clips 16-bit grey to 255 instead of scaling it.
        image = image.point(lambda value: value / 257)
    return image.convert("RGBA" if image.has_transparency_data else "RGB")


def apply_colour_profile(image: Image.Image) -> None:
    """Convert the pixels to sRGB, which viewers assume once the profile is removed. Ignore an unusable profile."""
    if profile_bytes := image.info.get("icc_profile"):
        with suppress(ImageCms.PyCMSError):
            ImageCms.profileToProfile(image, BytesIO(profile_bytes), ImageCms.createProfile("sRGB"), inPlace=True)


def create_content_error(message: str) -> ApiError:
    return ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_image", message)


def create_size_error(message: str) -> ApiError:
    return ApiError(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "image_too_large", message)
