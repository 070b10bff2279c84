"""The upload endpoint and its tickets."""

import time
from pathlib import PurePath

from werkzeug.datastructures import FileStorage

from dev.simulators.base import SimulatorContext
from dev.simulators.flickr.call import Call, Method
from dev.simulators.flickr.envelope import FlickrError, Payload, wrap_content
from dev.simulators.flickr.models import Photo
from dev.simulators.flickr.text import MAXIMUM_TAG_COUNT, parse_tags
from dev.simulators.uploaded_images import UploadedImage, read_uploaded_image
from dev.simulators.uploads import StoredUpload

MAXIMUM_FILE_BYTES = 209_715_200
EXTENSIONS_BY_FORMAT = {
    "JPEG": "jpg",
    "MPO": "jpg",
    "PNG": "png",
    "GIF": "gif",
    "TIFF": "jpg",
    "BMP": "jpg",
}


def upload_photo(
    call: Call, context: SimulatorContext, login_id: str, file: FileStorage | None
) -> Payload:
    if file is None:
        raise FlickrError(2, "No photo specified")
    if call.settings.is_quota_full:
        raise FlickrError(6, "User exceeded upload limit")
    upload = context.uploads.save(file.stream, login_id=login_id, file_name=file.filename or "")
    try:
        image = _read_accepted_image(context, upload)
    except FlickrError:
        context.uploads.delete(upload.id)
        raise
    with context.state.lock:
        photo = _build_photo(call, upload, image)
        call.library.photos.put(photo.id, photo)
    if call.get_text("async") != "1":
        time.sleep(call.settings.processing_seconds)
        return {"photoid": wrap_content(photo.id)}
    ticket_id = f"{photo.owner_id.partition('@')[0]}-721577{photo.id}"
    call.library.photo_ids_by_ticket.put(ticket_id, photo.id)
    return {"ticketid": wrap_content(ticket_id)}


def check_tickets(call: Call) -> Payload:
    return {
        "uploader": {"ticket": [_build_ticket(call, item) for item in call.get_list("tickets")]}
    }


def _build_ticket(call: Call, ticket_id: str) -> Payload:
    photo = call.library.photos.get(call.library.photo_ids_by_ticket.get(ticket_id) or "")
    if photo is None:
        return {"id": ticket_id, "invalid": 1}
    if photo.ready_at > time.time():
        return {"id": ticket_id, "complete": 0}
    return {"id": ticket_id, "complete": 1, "photoid": photo.id, "imported": None}


def _read_accepted_image(context: SimulatorContext, upload: StoredUpload) -> UploadedImage:
    if upload.byte_count == 0:
        raise FlickrError(4, "Filesize was zero")
    if upload.byte_count > MAXIMUM_FILE_BYTES:
        raise FlickrError(8, "Filesize was too large")
    image = read_uploaded_image(context.uploads.get_path(upload.id))
    if image is None or image.format not in EXTENSIONS_BY_FORMAT:
        raise FlickrError(5, "Filetype was not recognised")
    return image


def _build_photo(call: Call, upload: StoredUpload, image: UploadedImage) -> Photo:
    return Photo(
        id=call.library.get_next_photo_id(),
        owner_id=call.require_viewer().nsid,
        title=call.get_text("title") or PurePath(upload.file_name).stem,
        width=image.width,
        height=image.height,
        uploaded_at=int(time.time()),
        taken_at=image.taken_at.isoformat(sep=" ") if image.taken_at else None,
        description=call.get_text("description"),
        tags=parse_tags(call.get_text("tags"))[:MAXIMUM_TAG_COUNT],
        privacy=call.get_privacy(default="1"),
        location=image.location if call.settings.imports_exif_location else None,
        exif=tuple(image.exif.items()),
        upload_id=upload.id,
        original_format=EXTENSIONS_BY_FORMAT[image.format],
        ready_at=time.time() + call.settings.processing_seconds,
    )


READ_METHODS: dict[str, Method] = {"flickr.photos.upload.checkTickets": check_tickets}
