"""SmugMug's response envelope, paging and errors."""

from collections.abc import Sequence
from typing import Any, TypeVar

from flask import Response, jsonify, request

Resource = dict[str, Any]
Item = TypeVar("Item")

MAXIMUM_PAGE_SIZE = 100


class SmugMugError(Exception):
    def __init__(self, status: int, message: str) -> None:
        super().__init__(message)
        self.status = status

    def build_response(self) -> Response:
        response = jsonify(Code=self.status, Message=str(self))
        response.status_code = self.status
        return response


def wrap_object(locator: str, resource: Resource | None) -> Resource:
    content = {} if resource is None else {locator: resource}
    return {"Locator": locator, "LocatorType": "Object", **content}


def wrap_objects(locator: str, resources: list[Resource], pages: Resource) -> Resource:
    """An empty list omits its key."""
    content = {locator: resources} if resources else {}
    return {"Locator": locator, "LocatorType": "Objects", **content, "Pages": pages}


def build_body(response: Resource, expansions: dict[str, Resource] | None = None) -> Resource:
    body = {"Response": {"Uri": get_request_uri(), **response}, "Code": 200, "Message": "Ok"}
    return {**body, "Expansions": expansions} if expansions else body


def paginate(items: Sequence[Item]) -> tuple[Sequence[Item], Resource]:
    start = max(request.args.get("start", 1, type=int), 1)
    count = min(request.args.get("count", MAXIMUM_PAGE_SIZE, type=int), MAXIMUM_PAGE_SIZE)
    page_items = items[start - 1 : start - 1 + count]
    pages: Resource = {
        "Total": len(items),
        "Start": start,
        "Count": len(page_items),
        "RequestedCount": count,
    }
    if start + count <= len(items):
        pages["NextPage"] = f"{get_request_uri()}?start={start + count}&count={count}"
    return page_items, pages


def get_request_uri() -> str:
    return request.path.removeprefix("/smugmug")


def is_expansion_requested(link_name: str) -> bool:
    return link_name in request.args.get("_expand", "").split(",")
