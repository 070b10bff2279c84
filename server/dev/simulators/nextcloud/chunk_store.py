"""The upload directories of Nextcloud's chunked upload, version 2."""

from io import BytesIO

from flask import abort, request

from dev.simulators.nextcloud.dav_xml import build_dav_error

MIN_CHUNK_SIZE_BYTES = 5 * 1024 * 1024
MAX_CHUNK_NUMBER = 10_000


class ChunkStore:
    """Held in memory, so a restart expires every session. Methods read the current request."""

    def __init__(self) -> None:
        self._chunks_by_session: dict[str, dict[int, bytes]] = {}

    def create_session(self, session_path: str) -> None:
        if session_path in self._chunks_by_session:
            abort(build_dav_error(405, "MethodNotAllowed", "The resource already exists"))
        self._chunks_by_session[session_path] = {}

    def add_chunk(self, session_path: str, number: int) -> None:
        if not 1 <= number <= MAX_CHUNK_NUMBER:
            abort(build_dav_error(400, "BadRequest", "Invalid chunk name"))
        self._require_chunks(session_path)[number] = request.get_data()

    def join_chunks(self, session_path: str) -> BytesIO:
        chunks = [chunk for _, chunk in sorted(self._require_chunks(session_path).items())]
        if any(len(chunk) < MIN_CHUNK_SIZE_BYTES for chunk in chunks[:-1]):
            abort(build_dav_error(400, "BadRequest", "A chunk is below the minimum size"))
        if sum(map(len, chunks)) != request.headers.get("OC-Total-Length", type=int):
            abort(build_dav_error(400, "BadRequest", "The chunks differ from OC-Total-Length"))
        return BytesIO(b"".join(chunks))

    def delete_session(self, session_path: str) -> None:
        self._require_chunks(session_path)
        del self._chunks_by_session[session_path]

    def _require_chunks(self, session_path: str) -> dict[int, bytes]:
        if session_path not in self._chunks_by_session:
            abort(build_dav_error(404, "NotFound", "The upload directory could not be located"))
        return self._chunks_by_session[session_path]
