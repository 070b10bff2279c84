"""`Uploader` and `DestinationCreator` for any storage connector."""

from contextlib import suppress
from dataclasses import replace
from pathlib import PurePosixPath

from lightstack.connectors.errors import NameConflictError
from lightstack.connectors.file_names import sanitise_name
from lightstack.connectors.identity import RemoteAccount
from lightstack.connectors.storage import StorageConnector, StoredFile
from lightstack.connectors.uploading import UploadFile, UploadReceipt, UploadRequest
from lightstack.file_index.records import apply_metadata
from lightstack.file_index.sync_state import store_changes
from lightstack.images.metadata import read_metadata


class StorageUploader:
    def __init__(self, connector: StorageConnector) -> None:
        self._connector = connector

    def upload_file(self, account: RemoteAccount, request: UploadRequest) -> UploadReceipt:
        stored = self._store_under_free_name(account, request)
        file = apply_metadata(stored.file, read_metadata(request.file.path))
        store_changes(account.account_id, [file])
        is_renamed = file.name.casefold() != request.file.name.casefold()
        return UploadReceipt(
            remote_id=file.remote_id,
            is_verified=stored.is_verified,
            notices=[f"Saved as “{file.name}”."] if is_renamed else [],
        )

    def create_destination(self, account: RemoteAccount, title: str) -> str:
        directory = self._connector.create_directory(account, sanitise_name(title))
        store_changes(account.account_id, [directory])
        return directory.remote_id

    def _store_under_free_name(self, account: RemoteAccount, request: UploadRequest) -> StoredFile:
        def store_file(name: str) -> StoredFile:
            file = replace(request.file, name=name)
            return self._connector.store_file(account, replace(request, file=file))

        *preferred_names, last_name = list_candidate_names(request.file)
        for name in preferred_names:
            with suppress(NameConflictError):
                return store_file(name)
        return store_file(last_name)


def list_candidate_names(file: UploadFile) -> list[str]:
    """Every attempt tries the same names in turn, so a retry finds the copy that it stored.

    The last one derives from the content, which bounds the attempts however common the name is.
    """
    path = PurePosixPath(file.name)
    stem = sanitise_name(path.stem)
    return [f"{stem}{suffix}{path.suffix}" for suffix in ("", " (2)", f" ({file.sha256[:8]})")]
