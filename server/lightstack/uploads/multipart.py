"""Multipart parsing that writes the file straight into the upload directory."""

from contextlib import ExitStack, suppress
from functools import cached_property
from pathlib import Path
from typing import IO

from flask import Request
from marshmallow import Schema
from webargs.flaskparser import FlaskParser

from lightstack.staging import generate_temporary_path


class SpoolingRequest(Request):
    """Werkzeug's default spools to the system's temporary directory, which may be memory."""

    @cached_property
    def _spool_files(self) -> ExitStack:
        return ExitStack()

    def _get_file_stream(
        self,
        total_content_length: int | None,
        content_type: str | None,
        filename: str | None = None,
        content_length: int | None = None,
    ) -> IO[bytes]:
        path = generate_temporary_path()
        path.touch(mode=0o640, exist_ok=False)
        stream = path.open("r+b")
        self._spool_files.callback(_discard_spool_file, path, stream)
        return stream

    def close(self) -> None:
        """Delete every spool file that was not renamed, including a partly received one."""
        self._spool_files.close()
        super().close()


class MultipartParser(FlaskParser):
    """One schema covers the file and the text fields, so that OpenAPI documents them together."""

    def load_files(self, req: Request, schema: Schema) -> dict[str, object]:
        return {**req.form.to_dict(), **req.files.to_dict()}


def _discard_spool_file(path: Path, stream: IO[bytes]) -> None:
    path.unlink(missing_ok=True)
    # Closing flushes the buffer, which fails again on a full disk.
    with suppress(OSError):
        stream.close()
