"""pCloud cannot refuse a taken name, so the directory is checked before each upload."""

from lightstack.connectors.directory_scan import Entry
from lightstack.connectors.errors import NameConflictError
from lightstack.connectors.pcloud import parsers
from lightstack.connectors.pcloud.client import ROOT_ID, PCloudClient
from lightstack.connectors.storage import RemoteDirectory, RemoteFile, StoredFile
from lightstack.connectors.transfers import verify_hash
from lightstack.connectors.uploading import UploadRequest


class PCloudUploader:
    def __init__(self, client: PCloudClient) -> None:
        self._client = client

    def store_file(self, request: UploadRequest) -> StoredFile:
        """If another upload takes the name after the check, pCloud renames this file."""
        file, directory_id = request.file, request.destination_id or ROOT_ID
        sha1 = file.compute_digest("sha1").hex()
        for entry in self._client.list_directory(directory_id).entries:
            if entry.name.lower() == file.name.lower():
                return self._match_existing_file(entry, sha1)
        remote_file, remote_sha1 = parsers.parse_upload(
            self._client.upload_file(file, directory_id)
        )
        return StoredFile(file=remote_file, is_verified=verify_hash(remote_sha1, sha1))

    def create_directory(self, name: str) -> RemoteDirectory:
        body = self._client.call("createfolderifnotexists", folderid=ROOT_ID, name=name)
        return parsers.parse_created_directory(body)

    def _match_existing_file(self, entry: Entry, sha1: str) -> StoredFile:
        if isinstance(entry, RemoteFile):
            checksums = self._client.call("checksumfile", fileid=entry.remote_id)
            if checksums.get("sha1") == sha1:
                return StoredFile(file=entry, is_verified=True)
        raise NameConflictError(detail="A file with other content has this name")
