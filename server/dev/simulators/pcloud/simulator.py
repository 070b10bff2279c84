"""pCloud's JSON API. `/us` and `/eu` stand for its two API hosts."""

import secrets
from itertools import count
from pathlib import Path, PurePosixPath
from urllib.parse import urlsplit

from flask import Response, abort, request, send_file
from flask.typing import ResponseReturnValue
from pydantic import JsonValue

from dev.simulators.base import SimulatorContext
from dev.simulators.logins import SECONDARY_LOGIN_ID, Login
from dev.simulators.oauth2 import AccessTokenError, GrantError, OAuth2Policy, get_bearer_token
from dev.simulators.pcloud.wire_format import (
    build_error,
    build_result,
    format_event,
    format_metadata,
)
from dev.simulators.storage.base import StorageSimulator
from dev.simulators.storage.contents import get_content_path, get_hex_digest
from dev.simulators.storage.file_tree import Node

_CALLBACK_PARAMETERS_BY_REGION = {
    "us": {"locationid": "1", "hostname": "api.pcloud.com"},
    "eu": {"locationid": "2", "hostname": "eapi.pcloud.com"},
}
_RESULTS_BY_TOKEN_FAULT = {"missing": 1000, "unknown": 2094, "expired": 2094, "revoked": 2095}


class PCloudSimulator(StorageSimulator):
    def __init__(self, context: SimulatorContext) -> None:
        policy = OAuth2Policy(service_name="pCloud", refresh="none", token_lifetime_seconds=None)
        super().__init__(context, policy)
        self._download_paths: dict[str, Path] = {}
        self.blueprint.route("/oauth2/authorize", methods=["GET", "POST"])(self.sign_in)
        for method, rule, operation, view in (
            ("POST", "oauth2_token", "token", self.exchange_code),
            ("GET", "userinfo", "account", self.get_user),
            ("GET", "logout", "revoke", self.revoke_grant),
            ("GET", "listfolder", "list_directory", self.list_directory),
            ("GET", "createfolderifnotexists", "create_directory", self.create_directory),
            ("GET", "diff", "list_events", self.list_events),
            ("GET", "checksumfile", "checksum", self.get_checksum),
            ("GET", "getthumb", "thumbnail", self.get_thumbnail),
            ("GET", "getfilelink", "download_link", self.create_download_link),
            ("PUT", "uploadfile", "upload", self.upload_file),
        ):
            self.add_route(method, f"/<region>/{rule}", operation, view)
        self.add_route("GET", "/content/<key>", "download", self.download_file)
        self.blueprint.register_error_handler(
            AccessTokenError, lambda error: build_error(_RESULTS_BY_TOKEN_FAULT[error.reason])
        )

    def build_grant_error_response(self, error: GrantError) -> Response:
        return build_error(2012)

    def build_rate_limit_response(self, retry_after_seconds: int) -> Response:
        return build_error(4000)

    def build_api_error_response(self, code: int) -> Response:
        return build_error(code)

    def sign_in(self) -> ResponseReturnValue:
        region = _get_region(request.form.get("login"))
        return self.oauth.handle_sign_in(**_CALLBACK_PARAMETERS_BY_REGION[region])

    def exchange_code(self, region: str) -> Response:
        token = self.oauth.grant_token()
        if region != _get_region(token.login_id):
            raise GrantError("invalid_grant")
        return build_result(**self.oauth.format_token(token), uid=self._get_user_id(token.login_id))

    def get_user(self, region: str) -> Response:
        login = self._authenticate(region)
        return build_result(userid=self._get_user_id(login.id), email=f"{login.id}@example.com")

    def revoke_grant(self, region: str) -> Response:
        self._authenticate(region)
        self.oauth.revoke_grant(get_bearer_token())
        return build_result(auth_deleted=True)

    def list_directory(self, region: str) -> Response:
        directory = self._require_directory(region)
        contents: list[JsonValue] = list(map(format_metadata, self.tree.list_children(directory)))
        return build_result(metadata={**format_metadata(directory), "contents": contents})

    def create_directory(self, region: str) -> Response:
        parent, name = self._require_directory(region), request.args["name"]
        with self.tree.lock:
            existing = self.tree.find_child(parent, name)
            node = existing or self.tree.add_node(parent, name)
        if not node.is_directory:
            return build_error(2004)
        return build_result(created=existing is None, metadata=format_metadata(node))

    def list_events(self, region: str) -> Response:
        login = self._authenticate(region)
        if request.args.get("last") == "0":
            return build_result(diffid=self.tree.change_count, entries=[])
        limit = self.limit_page_size(request.args.get("limit", 100_000, int))
        diff_id = request.args.get("diffid", 0, int)
        entries: list[JsonValue] = []
        while diff_id < self.tree.change_count and len(entries) < limit:
            change, node = self.tree.get_change(diff_id)
            diff_id += 1
            if node.login_id == login.id:
                entries.append(format_event(diff_id, change, node))
        return build_result(diffid=diff_id, entries=entries)

    def get_checksum(self, region: str) -> Response:
        node = self._require_file(region)
        return build_result(sha1=get_hex_digest(node, "sha1"), metadata=format_metadata(node))

    def get_thumbnail(self, region: str) -> Response:
        node = self._require_file(region)
        width, height = map(int, request.args["size"].split("x"))
        is_in_range = 16 <= width <= 2048 and 16 <= height <= 1024
        if not is_in_range or any(edge % 4 and edge % 5 for edge in (width, height)):
            return build_error(1015)
        thumbnail_path = self.render_thumbnail(node, min(width, height))
        return send_file(thumbnail_path, "image/jpeg") if thumbnail_path else build_error(1014)

    def create_download_link(self, region: str) -> Response:
        key = secrets.token_urlsafe()
        self._download_paths[key] = get_content_path(self._require_file(region))
        base_url = urlsplit(self.context.base_url)
        return build_result(hosts=[base_url.netloc], path=f"{base_url.path}/content/{key}")

    def download_file(self, key: str) -> Response:
        if key not in self._download_paths:
            abort(410)
        return send_file(self._download_paths.pop(key))

    def upload_file(self, region: str) -> Response:
        directory, name = self._require_directory(region), request.args["filename"]
        if request.content_length is None:
            abort(411)
        if not name or "/" in name or "\\" in name:
            return build_error(2001)
        if self.is_quota_full():
            return build_error(2008)
        with self.tree.lock:
            existing = self.tree.find_child(directory, name)
            if existing and "renameifexists" not in request.args:
                content_path = self.save_content(directory, name, request.stream)
                node = self.tree.replace_content(existing, content_path)
            else:
                free_name = self._find_free_name(directory, name) if existing else name
                node = self.store_file(directory, free_name, request.stream)
        checksums: JsonValue = [{"sha1": get_hex_digest(node, "sha1")}]
        return build_result(
            fileids=[node.id], metadata=[format_metadata(node)], checksums=checksums
        )

    def _find_free_name(self, directory: Node, name: str) -> str:
        path = PurePosixPath(name)
        names = (f"{path.stem} ({number}){path.suffix}" for number in count(2))
        return next(name for name in names if not self.tree.find_child(directory, name))

    def _get_user_id(self, login_id: str) -> int:
        return 1001 + [login.id for login in self.context.logins].index(login_id)

    def _authenticate(self, region: str) -> Login:
        login = self.oauth.authenticate()
        if region != _get_region(login.id):
            raise AccessTokenError("unknown")
        return login

    def _require_directory(self, region: str) -> Node:
        login = self._authenticate(region)
        node = self.tree.get_node(login.id, request.args.get("folderid", -1, int))
        return node if node and node.is_directory else abort(build_error(2005))

    def _require_file(self, region: str) -> Node:
        login = self._authenticate(region)
        node = self.tree.get_node(login.id, request.args.get("fileid", -1, int))
        return node if node and not node.is_directory else abort(build_error(2009))


def _get_region(login_id: str | None) -> str:
    return "eu" if login_id == SECONDARY_LOGIN_ID else "us"


def create_simulator(context: SimulatorContext) -> PCloudSimulator:
    return PCloudSimulator(context)
