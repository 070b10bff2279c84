"""The role of a photo service whose images need the account's token."""

from pathlib import Path
from typing import Protocol, runtime_checkable

from lightstack.connectors.identity import RemoteAccount


@runtime_checkable
class RenditionSource(Protocol):
    def download_rendition(
        self, account: RemoteAccount, photo_id: str, max_edge: int | None, output_path: Path
    ) -> None:
        """Stream a JPEG of about `max_edge` pixels, or the original for None, to `output_path`.

        `photo_id` changes whenever the image does, so it is a sufficient cache key.
        """
