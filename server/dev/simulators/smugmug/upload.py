"""upload.smugmug.com: the file is the body, and a refusal has HTTP status 200."""

import base64
import hashlib
import time

from flask import request

from dev.simulators.base import SimulatorContext
from dev.simulators.logins import Login
from dev.simulators.smugmug.envelope import Resource
from dev.simulators.smugmug.library import Image, Library, format_image_key
from dev.simulators.smugmug.resources import build_image_uri
from dev.simulators.uploaded_images import read_uploaded_image
from dev.simulators.uploads import StoredUpload

ACCEPTED_FORMATS = ("JPEG", "MPO", "PNG", "GIF", "HEIF")
METHOD_FIELD = {"method": "smugmug.images.upload"}


class UploadRefusedError(Exception):
    def __init__(self, code: int, message: str) -> None:
        super().__init__(message)
        self.code = code

    def build_body(self) -> Resource:
        return {"stat": "fail", **METHOD_FIELD, "code": self.code, "message": str(self)}


def receive_upload(context: SimulatorContext, library: Library, login: Login) -> Resource:
    """Store the file as a new image, even when the album already holds an identical one."""
    file_name = _read_header("X-Smug-FileName")
    upload = context.uploads.save(request.stream, login_id=login.id, file_name=file_name)
    try:
        with context.state.lock:
            image = _build_image(context, library, upload)
            library.images.put(image.key, image)
    except UploadRefusedError as error:
        context.uploads.delete(upload.id)
        return error.build_body()
    return {"stat": "ok", **METHOD_FIELD, "Image": {"ImageUri": build_image_uri(image)}}


def _build_image(context: SimulatorContext, library: Library, upload: StoredUpload) -> Image:
    album = library.albums.get(_read_header("X-Smug-AlbumUri").removeprefix("/api/v2/album/"))
    if album is None or album.login_id != upload.login_id:
        raise UploadRefusedError(5, "system error")
    path = context.uploads.get_path(upload.id)
    with path.open("rb") as stored_file:
        md5 = hashlib.file_digest(stored_file, "md5")
    if _read_header("Content-MD5") not in (
        md5.hexdigest(),
        base64.b64encode(md5.digest()).decode(),
    ):
        raise UploadRefusedError(60, "MD5 mismatch")
    content = read_uploaded_image(path)
    if content is None or content.format not in ACCEPTED_FORMATS:
        raise UploadRefusedError(64, "Invalid file type")
    return Image(
        key=format_image_key(len(library.images)),
        album_key=album.key,
        login_id=upload.login_id,
        file_name=upload.file_name,
        title=_read_header("X-Smug-Title"),
        width=content.width,
        height=content.height,
        uploaded_at=int(time.time()),
        taken_at=content.taken_at,
        location=content.location,
        exif=content.exif,
        upload_id=upload.id,
        md5=md5.hexdigest(),
    )


def _read_header(name: str) -> str:
    """SmugMug reads header bytes as UTF-8; WSGI has decoded them as Latin-1."""
    return request.headers.get(name, "").encode("latin-1").decode()
