from pathlib import Path

from flask import Response, send_file
from flask_smorest import Blueprint
from marshmallow import fields

from lightstack.accounts.auth import require_account
from lightstack.accounts.service_calls import call_as_account
from lightstack.accounts.snapshot import AccountSnapshot
from lightstack.connectors.errors import NotFoundError
from lightstack.connectors.ids import parse_id
from lightstack.connectors.media_urls import ORIGINAL, hash_version
from lightstack.connectors.renditions import RenditionSource
from lightstack.connectors.storage import RENDITION_EDGES, get_image_mime_type
from lightstack.file_index.connectors import get_storage_connector
from lightstack.file_index.queries import get_file
from lightstack.media.cache import MediaKey
from lightstack.media.files import (
    detect_mime_type,
    fetch_original,
    fetch_rendition,
    get_media_cache,
)
from lightstack.runtime import get_connector
from lightstack.schemas import AccountQuerySchema

VARIANTS = (*map(str, RENDITION_EDGES), ORIGINAL)
RENDITION_MIME_TYPE = "image/jpeg"
IMMUTABLE = "private, max-age=31536000, immutable"

blueprint = Blueprint("media", __name__)


class MediaQuerySchema(AccountQuerySchema):
    version = fields.String(
        required=True, metadata={"description": "Changes when the file's content does."}
    )


@blueprint.get("/media/<id>/<variant>")
@blueprint.arguments(MediaQuerySchema(), location="query")
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="image/*")
def get_media(query: dict[str, str], id: str, variant: str) -> Response:
    """Get an image that needs the service's token. Use the URLs in the photo's record."""
    account = require_account()
    if variant not in VARIANTS:
        raise NotFoundError(detail=f"variant must be one of {', '.join(VARIANTS)}")
    key = MediaKey(account.id, parse_id(account.service, id), query["version"], variant)
    if variant != ORIGINAL and (path := get_media_cache().find_entry(key)):
        return _send_entry(path, RENDITION_MIME_TYPE, IMMUTABLE)
    connector = get_connector(account.service)
    if isinstance(connector, RenditionSource):
        return _send_from_source(connector, account, key)
    return _send_indexed_file(account, key)


def _send_from_source(source: RenditionSource, account: AccountSnapshot, key: MediaKey) -> Response:
    edge = None if key.variant == ORIGINAL else int(key.variant)

    def write_entry(output_path: Path) -> None:
        call_as_account(
            account,
            lambda remote: source.download_rendition(remote, key.remote_id, edge, output_path),
        )

    path = get_media_cache().get_or_create(key, write_entry)
    return _send_entry(path, detect_mime_type(path), IMMUTABLE)


def _send_indexed_file(account: AccountSnapshot, key: MediaKey) -> Response:
    connector = get_storage_connector(account.service)
    file = get_file(account.id, key.remote_id)
    # A URL from before the file changed gets the current content, which must not be kept under it.
    cache_control = IMMUTABLE if hash_version(file.version) == key.version_tag else "no-store"
    if key.variant == ORIGINAL:
        path = call_as_account(account, lambda remote: fetch_original(connector, remote, file))
        return _send_entry(path, get_image_mime_type(file.name), cache_control)
    edge = int(key.variant)
    path = call_as_account(account, lambda remote: fetch_rendition(connector, remote, file, edge))
    return _send_entry(path, RENDITION_MIME_TYPE, cache_control)


def _send_entry(path: Path, mime_type: str | None, cache_control: str) -> Response:
    # An entry's name is the digest of its account, file, version and variant.
    response = send_file(path, mime_type, etag=path.name)
    response.headers["Cache-Control"] = cache_control
    return response
