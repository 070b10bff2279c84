"""The routes of Box's upload host."""

import base64
import hashlib
import json
from io import BytesIO

from flask import request
from flask.typing import ResponseReturnValue

from dev.simulators.box.items import abort_with_conflict, abort_with_error, format_item
from dev.simulators.storage.base import StorageSimulator
from dev.simulators.storage.file_tree import Node
from dev.simulators.storage.upload_sessions import UploadSession
from lightstack.connectors.http import JsonObject

PART_SIZE_BYTES = 8 * 1024 * 1024
MIN_SESSION_SIZE_BYTES = 20_000_000
SESSIONS_RULE = "/api/2.0/files/upload_sessions"


class BoxUploadRoutes:
    def __init__(self, simulator: StorageSimulator) -> None:
        self._simulator = simulator
        session_rule = f"{SESSIONS_RULE}/<session_id>"
        simulator.add_route("POST", "/api/2.0/files/content", "upload", self.upload_file)
        simulator.add_route("POST", SESSIONS_RULE, "upload_start", self.start_session)
        simulator.add_route("PUT", session_rule, "upload_chunk", self.upload_part)
        simulator.add_route("POST", f"{session_rule}/commit", "upload_commit", self.commit_session)

    def upload_file(self) -> ResponseReturnValue:
        body = request.get_data()
        if body.find(b'name="attributes"') > body.find(b'name="file"'):
            abort_with_error(400, "metadata_after_file_contents")
        attributes, content = json.loads(request.form["attributes"]), request.files["file"].read()
        if request.headers.get("Content-MD5") not in (None, hashlib.sha1(content).hexdigest()):
            abort_with_error(400, "bad_digest")
        with self._simulator.tree.lock:
            directory = self._require_destination(attributes["parent"]["id"], attributes["name"])
            node = self._simulator.store_file(directory, attributes["name"], BytesIO(content))
        return {"total_count": 1, "entries": [format_item(node)]}, 201

    def start_session(self) -> ResponseReturnValue:
        name, total_bytes = request.json["file_name"], request.json["file_size"]
        directory = self._require_destination(request.json["folder_id"], name)
        if total_bytes < MIN_SESSION_SIZE_BYTES:
            abort_with_error(400, "file_size_too_small")
        session = self._simulator.start_session(directory, name, total_bytes)
        url = f"{request.base_url}/{session.id}"
        endpoints = {"upload_part": url, "commit": f"{url}/commit"}
        return {"id": session.id, "part_size": PART_SIZE_BYTES, "session_endpoints": endpoints}, 201

    def upload_part(self, session_id: str) -> JsonObject:
        session, chunk = self._require_session(session_id), request.get_data()
        _require_digest(chunk)
        offset = session.received_bytes
        if not session.append_range(PART_SIZE_BYTES):
            abort_with_error(416, "range_not_satisfiable")
        return {"part": {"part_id": f"{offset:08X}", "offset": offset, "size": len(chunk)}}

    def commit_session(self, session_id: str) -> ResponseReturnValue:
        session = self._require_session(session_id)
        _require_digest(session.content.getvalue())
        if sum(part["size"] for part in request.json["parts"]) != session.total_bytes:
            abort_with_error(400, "parts_mismatch")
        with self._simulator.tree.lock:
            self._require_destination(str(session.directory.id), session.name)
            node = self._simulator.finish_session(session)
        return {"total_count": 1, "entries": [format_item(node)]}, 201

    def _require_session(self, session_id: str) -> UploadSession:
        self._simulator.oauth.authenticate()
        return self._simulator.upload_sessions.get(session_id) or abort_with_error(404, "not_found")

    def _require_destination(self, folder_id: str, name: str) -> Node:
        tree, login = self._simulator.tree, self._simulator.oauth.authenticate()
        directory = tree.get_node(login.id, int(folder_id)) or abort_with_error(404, "not_found")
        if existing := tree.find_child(directory, name):
            abort_with_conflict(existing)
        if self._simulator.is_quota_full():
            abort_with_error(403, "storage_limit_exceeded")
        return directory


def _require_digest(content: bytes) -> None:
    expected_digest = f"sha={base64.b64encode(hashlib.sha1(content).digest()).decode()}"
    if request.headers.get("Digest") != expected_digest:
        abort_with_error(412, "precondition_failed")
