"""What one attempt at an upload works with."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import TypeVar

from lightstack.accounts.service_calls import call_as_account
from lightstack.accounts.snapshot import AccountSnapshot, load_account
from lightstack.connectors.errors import UnsupportedOperationError
from lightstack.connectors.identity import RemoteAccount
from lightstack.connectors.storage import StorageConnector
from lightstack.connectors.uploading import Uploader, UploadFile, UploadRequest
from lightstack.file_index.uploader import StorageUploader
from lightstack.runtime import get_connector
from lightstack.staging import get_staged_path
from lightstack.uploads.lease import Lease, LeaseLostError
from lightstack.uploads.submission import Submission

ResultT = TypeVar("ResultT")


@dataclass(frozen=True, kw_only=True)
class Attempt:
    lease: Lease
    service: str
    service_name: str
    submission: Submission
    uploader: Uploader

    @classmethod
    def create(cls, lease: Lease) -> "Attempt":
        connector = get_connector(_load_owner(lease).service)
        uploader = (
            StorageUploader(connector) if isinstance(connector, StorageConnector) else connector
        )
        if not isinstance(uploader, Uploader):
            raise UnsupportedOperationError(detail=f"{connector.info.service} has no uploader")
        return cls(
            lease=lease,
            service=connector.info.service,
            service_name=connector.info.name,
            submission=Submission.model_validate(lease.upload.submission),
            uploader=uploader,
        )

    def load_account(self) -> AccountSnapshot:
        return _load_owner(self.lease)

    def call_service(self, operation: Callable[[RemoteAccount], ResultT]) -> ResultT:
        """The account is read again, since it may have been removed or its token refreshed."""
        return call_as_account(self.load_account(), operation)

    def describe_original(self) -> UploadFile:
        upload = self.lease.upload
        return UploadFile(
            path=get_staged_path(str(upload.staged_name)),
            name=self.submission.file_name,
            mime_type=self.submission.mime_type,
            size_bytes=upload.size_bytes,
            sha256=str(upload.sha256),
        )

    def build_request(self, file: UploadFile, destination_id: str | None = None) -> UploadRequest:
        upload, submission = self.lease.upload, self.submission
        return UploadRequest(
            marker=upload.id,
            file=file,
            checkpoint=self.lease,
            accepted_at=upload.created_at,
            is_retry=upload.is_send_started,
            title=submission.title,
            caption=submission.caption,
            tags=submission.tags,
            privacy=submission.privacy,
            destination_id=destination_id,
            taken_at=submission.taken_at,
            is_taken_at_in_file=submission.is_taken_at_in_file,
            embedded_keywords=submission.embedded_keywords,
        )


def _load_owner(lease: Lease) -> AccountSnapshot:
    account = load_account(lease.upload.account_id)
    if account is None:
        raise LeaseLostError(f"the account of upload {lease.upload.id} has been removed")
    return account
