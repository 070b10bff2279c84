"""Combines the app's form, the file's own metadata and the service's capabilities."""

from collections.abc import Sequence
from pathlib import Path

from lightstack.connectors.capabilities import UploadCapabilities
from lightstack.connectors.errors import NotFoundError, UnsupportedOperationError
from lightstack.connectors.ids import parse_id
from lightstack.connectors.records import Coordinates
from lightstack.connectors.values import parse_coordinates
from lightstack.errors import ValidationFailedError
from lightstack.images.metadata import ImageMetadata, read_metadata
from lightstack.photos.validation import normalise_tags
from lightstack.runtime import get_connector
from lightstack.uploads.file_checks import check_file, sanitise_file_name
from lightstack.uploads.schemas import UploadForm
from lightstack.uploads.submission import Submission


def get_upload_capabilities(service: str) -> UploadCapabilities:
    info = get_connector(service).info
    if info.capabilities.upload is None:
        raise UnsupportedOperationError(f"Photos can't be uploaded to {info.name}.")
    return info.capabilities.upload


def build_submission(service: str, ticket: str, form: UploadForm, path: Path) -> Submission:
    capabilities = get_upload_capabilities(service)
    _refuse_unsupported_fields(form, capabilities)
    image_format = check_file(path, get_connector(service).info.name, capabilities)
    metadata = read_metadata(path)
    new_titles = list(dict.fromkeys(form.new_album_titles))
    is_new_destination = bool(new_titles) and capabilities.destination != "none"
    destination_ids = [form.destination_id] if form.destination_id else []
    has_location = "location" in capabilities.fields
    return Submission(
        batch_id=form.batch_id or ticket,
        file_name=sanitise_file_name(form.file_name or form.file.filename or "", image_format),
        mime_type=image_format.mime_type,
        title=form.title,
        caption=form.caption,
        tags=normalise_tags(form.tags),
        privacy=form.privacy,
        album_ids=_parse_ids(service, form.album_ids, "albumIds"),
        group_ids=_parse_ids(service, form.group_ids, "groupIds"),
        destination_id=next(iter(_parse_ids(service, destination_ids, "destinationId")), None),
        new_destination_title=new_titles[0] if is_new_destination else None,
        new_album_titles=[] if is_new_destination else new_titles,
        location=_choose_location(form, metadata) if has_location else None,
        removes_location=(
            has_location and form.location_mode != "exif" and metadata.may_contain_location
        ),
        taken_at=metadata.taken_at or form.taken_at,
        is_taken_at_in_file=metadata.taken_at is not None,
        embedded_keywords=normalise_tags(metadata.keywords),
    )


def _refuse_unsupported_fields(form: UploadForm, capabilities: UploadCapabilities) -> None:
    has_albums = "albums" in capabilities.fields
    has_destination = capabilities.destination != "none"
    # Where the service needs a destination, one new title stands in for `destinationId`.
    destination_count = len(set(form.new_album_titles)) + bool(form.destination_id)
    is_refused_by_field = {
        "albumIds": form.album_ids and not has_albums,
        "groupIds": form.group_ids and "groups" not in capabilities.fields,
        "destinationId": form.destination_id and not has_destination,
        "newAlbumTitles": (
            destination_count > 1 if has_destination else form.new_album_titles and not has_albums
        ),
    }
    refused_fields = [name for name, is_refused in is_refused_by_field.items() if is_refused]
    if refused_fields:
        raise ValidationFailedError(
            {name: ["This service doesn't offer that."] for name in refused_fields}
        )


def _parse_ids(service: str, api_ids: Sequence[str], field_name: str) -> list[str]:
    try:
        return [parse_id(service, api_id) for api_id in dict.fromkeys(api_ids)]
    except NotFoundError as error:
        raise ValidationFailedError({field_name: ["Not part of this account."]}) from error


def _choose_location(form: UploadForm, metadata: ImageMetadata) -> Coordinates | None:
    """A moved pin is not set here: the app sends it once the upload is done."""
    if form.location_mode != "exif":
        return None
    return parse_coordinates(metadata.lat, metadata.lon) or parse_coordinates(form.lat, form.lon)
