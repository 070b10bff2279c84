"""The Graph API's errors, field selection and cursor paging."""

import base64
import re
import secrets
import time
from collections.abc import Sequence
from typing import Any
from urllib.parse import urlencode

from flask import Response, jsonify, request

from dev.simulators.oauth2 import get_bearer_token

Node = dict[str, Any]

DEFAULT_PAGE_SIZE = 25
MAXIMUM_PAGE_SIZE = 100
FIELD_PATTERN = re.compile(r"(\w+)(?:\{([^{}]*)\})?")


class GraphError(Exception):
    def __init__(self, code: int, message: str, subcode: int | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.subcode = subcode

    def build_response(self) -> Response:
        error = {
            "message": str(self),
            "type": "OAuthException",
            "code": self.code,
            **({"error_subcode": self.subcode} if self.subcode else {}),
            "fbtrace_id": secrets.token_urlsafe(8),
        }
        response = jsonify(error=error)
        response.status_code = 400
        return response


def build_missing_node_error(node_id: str) -> GraphError:
    return GraphError(100, f"Unsupported get request. Object '{node_id}' does not exist.", 33)


def select_fields(node: Node, fields: str | None = None) -> Node:
    """Return `id` and the requested fields. `name{a,b}` selects within a nested node or edge."""
    selected = {"id": node["id"]}
    field_text = request.args.get("fields", "") if fields is None else fields
    for name, nested_fields in FIELD_PATTERN.findall(field_text):
        if name in node:
            selected[name] = (
                _select_nested(node[name], nested_fields) if nested_fields else node[name]
            )
    return selected


def build_page(nodes: Sequence[Node]) -> Node:
    limit = min(request.args.get("limit", DEFAULT_PAGE_SIZE, type=int), MAXIMUM_PAGE_SIZE)
    cursors = [base64.urlsafe_b64encode(node["id"].encode()).decode() for node in nodes]
    after = request.args.get("after")
    if after is not None and after not in cursors:
        raise GraphError(100, "The After Cursor specified is invalid")
    start = 0 if after is None else cursors.index(after) + 1
    end = min(start + limit, len(nodes))
    if start >= end:
        return {"data": []}
    paging: Node = {"cursors": {"before": cursors[start], "after": cursors[end - 1]}}
    if end < len(nodes):
        query = {**request.args, "after": cursors[end - 1], "access_token": get_bearer_token()}
        paging["next"] = f"{request.base_url}?{urlencode(query)}"
    return {"data": [select_fields(node) for node in nodes[start:end]], "paging": paging}


def format_timestamp(timestamp: int) -> str:
    return time.strftime("%Y-%m-%dT%H:%M:%S+0000", time.gmtime(timestamp))


def _select_nested(value: Node, fields: str) -> Node:
    if "data" in value:
        return {"data": [select_fields(node, fields) for node in value["data"]]}
    return select_fields(value, fields)
