"""URLs of this server's `/media` route. Each names one version, so clients may keep it forever."""

import hashlib

from lightstack.connectors.ids import format_id

ORIGINAL = "original"


def format_media_url(
    service: str, account_id: str, remote_id: str, variant: str, version: str = ""
) -> str:
    """`variant` is one of `RENDITION_EDGES` or `ORIGINAL`.

    `version` stays empty for a service whose `remote_id` changes with the image.
    """
    photo_id = format_id(service, remote_id)
    return f"/media/{photo_id}/{variant}?account={account_id}&version={hash_version(version)}"


def hash_version(version: str) -> str:
    return hashlib.sha256(version.encode()).hexdigest()[:16]
