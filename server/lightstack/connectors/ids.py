"""The API's opaque ids: `<service>:<remoteId>`, safe in a URL path."""

import re
from urllib.parse import quote, unquote

from lightstack.connectors.errors import NotFoundError

_ENCODED_REMOTE_ID = re.compile(r"(?:[A-Za-z0-9@._-]|~(?!00)[0-9A-F]{2})+")


def format_id(service: str, remote_id: str) -> str:
    # `~` replaces `%` as the escape character, because proxies and WSGI decode percent escapes.
    encoded_id = quote(remote_id, safe="@").replace("~", "%7E").replace("%", "~")
    return f"{service}:{encoded_id}"


def parse_id(service: str, api_id: str) -> str:
    """Return the remote id, or raise `NotFoundError` when `api_id` is not an id of `service`."""
    prefix, _, encoded_id = api_id.partition(":")
    if prefix != service or not _ENCODED_REMOTE_ID.fullmatch(encoded_id):
        raise NotFoundError(detail=f"The id is not a valid {service} id")
    return unquote(encoded_id.replace("~", "%"))
