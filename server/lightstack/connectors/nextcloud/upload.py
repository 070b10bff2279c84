"""WebDAV uploads. Nextcloud keeps no trustworthy hash, so a file with a taken name is read back."""

import hashlib
from contextlib import closing, suppress
from pathlib import PurePosixPath

from lightstack.connectors.errors import NameConflictError, NotFoundError
from lightstack.connectors.http import translate_transport_errors
from lightstack.connectors.nextcloud import parsers
from lightstack.connectors.nextcloud.client import ROOT_PATH, NextcloudClient
from lightstack.connectors.storage import RemoteDirectory, StoredFile
from lightstack.connectors.transfers import verify_hash
from lightstack.connectors.uploading import UploadFile, UploadRequest


class NextcloudUploader:
    def __init__(self, client: NextcloudClient, base_url: str) -> None:
        self._client = client
        self._base_url = base_url

    def store_file(self, request: UploadRequest) -> StoredFile:
        file = request.file
        path = str(PurePosixPath(request.destination_id or ROOT_PATH, file.name))
        # Checking the path first avoids sending the whole file only to have it refused.
        with suppress(NotFoundError):
            return self._match_existing_file(path, file)
        try:
            is_verified = verify_hash(self._client.create_file(path, file), file.sha256)
        except NameConflictError:
            return self._match_existing_file(path, file)
        remote_file = parsers.parse_file(self._client.get_resource(path), self._base_url)
        return StoredFile(file=remote_file, is_verified=is_verified)

    def create_directory(self, name: str) -> RemoteDirectory:
        path = str(PurePosixPath(ROOT_PATH, name))
        with suppress(NameConflictError):
            self._client.create_directory(path)
        resource = self._client.get_resource(path)
        if not resource.is_directory:
            raise NameConflictError(detail="A file has the directory's name")
        return parsers.parse_directory(resource, self._base_url)

    def _match_existing_file(self, path: str, file: UploadFile) -> StoredFile:
        resource = self._client.get_resource(path)
        is_same_size = resource.get_integer("d:getcontentlength") == file.size_bytes
        if not is_same_size or self._compute_remote_sha256(path) != file.sha256:
            raise NameConflictError(detail="A file with other content has this name")
        return StoredFile(file=parsers.parse_file(resource, self._base_url), is_verified=True)

    def _compute_remote_sha256(self, path: str) -> str:
        """The `oc:checksums` property is not used: it holds whatever the uploader claimed."""
        digest = hashlib.sha256()
        with closing(self._client.open_download(path)) as response, translate_transport_errors():
            for chunk in response.iter_bytes():
                digest.update(chunk)
        return digest.hexdigest()
