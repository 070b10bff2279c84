"""Files in `UPLOAD_DIRECTORY`, which every API process and worker shares."""

import errno
import hashlib
import os
import time
import uuid
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from http import HTTPStatus
from pathlib import Path
from typing import IO

from lightstack.errors import ApiError
from lightstack.runtime import get_settings

_NAME_PREFIX = "upload-"
_DISK_ERROR_NUMBERS = (errno.ENOSPC, errno.EDQUOT, errno.EFBIG, errno.EROFS, errno.EIO)


@dataclass(frozen=True, kw_only=True)
class StagedFile:
    path: Path
    size_bytes: int
    sha256: str


@contextmanager
def translate_disk_errors() -> Iterator[None]:
    """Report a full or failing disk as a 503, which the app retries. Also works as a decorator."""
    try:
        yield
    except OSError as error:
        if error.errno not in _DISK_ERROR_NUMBERS:
            raise
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE,
            "service_unavailable",
            "Lightstack has no room for uploads right now. Try again later.",
            detail=f"UPLOAD_DIRECTORY cannot be written: {error.strerror}",
        ) from error


def get_staged_path(staged_name: str) -> Path:
    return get_settings().upload_directory / staged_name


def generate_temporary_path() -> Path:
    """For a file that its creator deletes or renames."""
    return get_staged_path(f"{_NAME_PREFIX}{uuid.uuid4().hex}")


def generate_account_path(account_id: str) -> Path:
    """For an accepted upload, which `remove_account_files` finds without its row."""
    return get_staged_path(f"{_NAME_PREFIX}{account_id}-{uuid.uuid4().hex}")


def describe_file(path: Path) -> StagedFile:
    with path.open("rb") as stream:
        sha256 = hashlib.file_digest(stream, "sha256").hexdigest()
    return StagedFile(path=path, size_bytes=path.stat().st_size, sha256=sha256)


def flush_to_disk(stream: IO[bytes]) -> None:
    stream.flush()
    os.fsync(stream.fileno())


def rename_durably(source_path: Path, target_path: Path) -> None:
    """A rename survives a power failure only once its directory has been synced."""
    source_path.rename(target_path)
    descriptor = os.open(target_path.parent, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def remove_staged_file(staged_name: str | None) -> None:
    if staged_name is not None:
        get_staged_path(staged_name).unlink(missing_ok=True)


def remove_account_files(account_id: str) -> None:
    for path in get_settings().upload_directory.glob(f"{_NAME_PREFIX}{account_id}-*"):
        path.unlink(missing_ok=True)


def list_old_staged_names(min_age_seconds: float) -> set[str]:
    """Other files are ignored, in case the directory has another use."""
    latest_modified_at = time.time() - min_age_seconds
    names = set()
    for path in get_settings().upload_directory.glob(f"{_NAME_PREFIX}*"):
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < latest_modified_at:
                names.add(path.name)
    return names
