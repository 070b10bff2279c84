"""Refuses a received file that its service could never store."""

from http import HTTPStatus
from pathlib import Path

from lightstack.connectors.capabilities import UploadCapabilities
from lightstack.connectors.file_names import sanitise_name
from lightstack.errors import ApiError
from lightstack.images import errors as image_errors
from lightstack.images.formats import HEIC, ImageFormat, correct_extension, detect_format

MAX_FILE_SIZE_BYTES = 200 * 1024 * 1024

_MESSAGES_BY_ERROR: dict[type, str] = {
    image_errors.EmptyImageError: "This file is empty.",
    image_errors.UnrecognisedImageError: "This file isn't a photo that Lightstack can read.",
    image_errors.TruncatedImageError: "This file is incomplete. Copy it again and retry.",
    image_errors.OversizedImageError: "This photo is larger than 250 megapixels.",
}


def create_too_large_error() -> ApiError:
    return ApiError(
        HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
        "too_large",
        "This file is larger than 200 MB.",
        detail=f"The limit is {MAX_FILE_SIZE_BYTES} bytes",
    )


def check_file(path: Path, service_name: str, capabilities: UploadCapabilities) -> ImageFormat:
    if path.stat().st_size > MAX_FILE_SIZE_BYTES:
        raise create_too_large_error()
    try:
        image_format = detect_format(path)
    except image_errors.InvalidImageError as error:
        message = _MESSAGES_BY_ERROR[type(error)]
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_image", message, detail=type(error).__name__
        ) from error
    is_accepted = image_format.mime_type in capabilities.accepted_types
    if not is_accepted and not needs_jpeg_copy(image_format.mime_type, capabilities):
        raise ApiError(
            HTTPStatus.UNSUPPORTED_MEDIA_TYPE,
            "unsupported",
            f"{service_name} doesn't accept {image_format.name} files.",
            detail=f"The detected type is {image_format.mime_type}",
        )
    return image_format


def needs_jpeg_copy(mime_type: str, capabilities: UploadCapabilities) -> bool:
    return capabilities.converts_heic and mime_type == HEIC.mime_type


def sanitise_file_name(file_name: str, image_format: ImageFormat) -> str:
    """Return a name that every service accepts, with the extension of `image_format`."""
    stem, _, extension = correct_extension(file_name, image_format).rpartition(".")
    return f"{sanitise_name(stem)}.{extension}"
