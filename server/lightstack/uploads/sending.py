"""Delivers the bytes of an upload to its service, at most once where the service allows."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from lightstack import staging
from lightstack.connectors.errors import RequestRejectedError
from lightstack.connectors.uploading import (
    DestinationCreator,
    UploadFile,
    UploadFinder,
    UploadReceipt,
    UploadRequest,
)
from lightstack.images.conversion import convert_to_jpeg
from lightstack.images.errors import InvalidImageError
from lightstack.images.formats import JPEG, correct_extension
from lightstack.uploads.attempt import Attempt
from lightstack.uploads.batch_albums import get_new_destination_id
from lightstack.uploads.file_checks import needs_jpeg_copy
from lightstack.uploads.form_conversion import get_upload_capabilities


class UploadCancelledError(Exception):
    """The owner cancelled, and no earlier attempt is known to have stored the photo."""


def store_photo(attempt: Attempt) -> str:
    """Find or send the photo, record the receipt, and return the remote id."""
    lease = attempt.lease
    with _prepare_file(attempt) as file:
        request = attempt.build_request(file, _get_destination_id(attempt))
        receipt = _find_earlier_copy(attempt, request) or _send_file(attempt, request)
    notices = list(receipt.notices)
    if file.mime_type != attempt.submission.mime_type:
        notices.append(f"{attempt.service_name} doesn't accept HEIC, so a JPEG copy was uploaded.")
    lease.save(remote_id=receipt.remote_id, is_verified=receipt.is_verified, notices=notices)
    return receipt.remote_id


def _find_earlier_copy(attempt: Attempt, request: UploadRequest) -> UploadReceipt | None:
    finder = attempt.uploader
    if not request.is_retry or not isinstance(finder, UploadFinder):
        return None
    return attempt.call_service(lambda account: finder.find_upload(account, request))


def _send_file(attempt: Attempt, request: UploadRequest) -> UploadReceipt:
    # Committed first, so that whoever continues after a crash knows that the outcome is unknown.
    attempt.lease.save(is_send_started=True)
    if attempt.lease.upload.is_cancel_requested:
        raise UploadCancelledError
    return attempt.call_service(lambda account: attempt.uploader.upload_file(account, request))


def _get_destination_id(attempt: Attempt) -> str | None:
    title = attempt.submission.new_destination_title
    if title is None:
        return attempt.submission.destination_id
    if not isinstance(attempt.uploader, DestinationCreator):
        raise RequestRejectedError(f"Choose an existing album on {attempt.service_name}.")
    return get_new_destination_id(attempt, attempt.uploader, title)


@contextmanager
def _prepare_file(attempt: Attempt) -> Iterator[UploadFile]:
    original = attempt.describe_original()
    if not original.path.exists():
        raise RequestRejectedError(
            "The server lost its copy of this photo. Retry to send it again.",
            detail=f"{original.path.name} is missing from UPLOAD_DIRECTORY",
        )
    if not needs_jpeg_copy(original.mime_type, get_upload_capabilities(attempt.service)):
        yield original
        return
    jpeg_path = staging.generate_temporary_path()
    try:
        yield _create_jpeg_copy(original, jpeg_path)
    finally:
        jpeg_path.unlink(missing_ok=True)


def _create_jpeg_copy(original: UploadFile, jpeg_path: Path) -> UploadFile:
    try:
        convert_to_jpeg(original.path, jpeg_path)
    except InvalidImageError as error:
        message = "This HEIC file is damaged and couldn't be converted to JPEG."
        raise RequestRejectedError(message, detail=str(error)) from error
    jpeg = staging.describe_file(jpeg_path)
    return UploadFile(
        path=jpeg.path,
        name=correct_extension(original.name, JPEG),
        mime_type=JPEG.mime_type,
        size_bytes=jpeg.size_bytes,
        sha256=jpeg.sha256,
    )
