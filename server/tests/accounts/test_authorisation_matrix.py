"""Sends every operation of the OpenAPI document with credentials that must not open an account.

A new route is included automatically. If it needs more than an id, add it to the samples below.
"""

import io
from dataclasses import dataclass, replace
from typing import Any

import pytest
from flask import Flask
from werkzeug.test import TestResponse

from dev.simulators.control_client import ControlClient
from dev.simulators.logins import PRIMARY_LOGIN_ID, SECONDARY_LOGIN_ID
from dev.write_openapi import build_openapi_document
from lightstack.config import APP_RETURN_URL
from tests.support import flickr_library as library
from tests.support.api_client import AccountClient, LinkAccount, read_json
from tests.support.upload_client import DEFAULT_CONTENT

TICKET = "owners-ticket"
PRIVATE_VALUES = (library.PRIVATE_PHOTO_TITLE, "Under the bridge", "Camera Club")

SAMPLE_IDS = {
    "albums": library.WEEKEND_WALK_ALBUM,
    "groups": library.PRIVATE_GROUP,
    "people": library.FIELD_NOTES,
}
SAMPLE_QUERIES = {
    "/photos": {"owner": library.FIELD_NOTES, "per_page": 500},
    "/albums": {"owner": library.FIELD_NOTES},
    "/groups": {"owner": library.FIELD_NOTES},
    "/search": {"q": "bridge", "owner": library.FIELD_NOTES},
    "/media/{id}/{variant}": {"version": "1"},
}
SAMPLE_BODIES = {
    "POST /accounts/link/start": {"service": "flickr", "returnUrl": APP_RETURN_URL},
    "POST /accounts/link/complete": {"authorizationCode": "code.0", "linkSecret": "secret"},
    "PATCH /photos/{id}": {"title": "Changed"},
    "PATCH /photos/{id}/location": {"lat": 1, "lon": 1},
}
SIGN_IN_OPERATIONS = {
    "POST /accounts/link/start",
    "GET /accounts/link/callback",
    "POST /accounts/link/complete",
}
ALLOWED_AFTER_EXPIRY = {
    *SIGN_IN_OPERATIONS,
    "GET /health",
    "GET /services",
    "GET /accounts",
    "DELETE /accounts/{id}",
    "GET /uploads/{ticket}",
    "DELETE /uploads/{ticket}",
}


@dataclass(frozen=True)
class Operation:
    method: str
    path: str

    def __str__(self) -> str:
        return f"{self.method} {self.path}"

    def send(self, sender: AccountClient, owner_id: str, *, as_guest: bool = False) -> TestResponse:
        """Request an item of the account `owner_id`, with the account and token of `sender`."""
        resource = self.path.split("/")[1]
        item_id = {**SAMPLE_IDS, "accounts": owner_id}.get(resource, library.PRIVATE_PHOTO)
        path = self.path.format(id=item_id, ticket=TICKET, variant="original")
        query = SAMPLE_QUERIES.get(self.path, {})
        if as_guest:
            return sender.client.open(path, method=self.method, query_string=query, **self._body)
        return sender.send(self.method, path, query, **self._body)

    @property
    def _body(self) -> dict[str, Any]:
        if str(self) == "POST /uploads":
            form = {"file": (io.BytesIO(DEFAULT_CONTENT), "photo.jpg")}
            return {"data": form, "headers": {"Idempotency-Key": TICKET}}
        return {"json": SAMPLE_BODIES[str(self)]} if str(self) in SAMPLE_BODIES else {}


OPERATIONS = [
    Operation(method.upper(), path)
    for path, path_item in build_openapi_document()["paths"].items()
    for method in path_item
    if method != "parameters"
]
UPLOAD = Operation("POST", "/uploads")
ACCOUNT_OPERATIONS = [item for item in OPERATIONS if str(item) not in SIGN_IN_OPERATIONS]


@pytest.fixture
def other_account(link_account: LinkAccount, owner: AccountClient) -> AccountClient:
    """Another account on the owner's own device, which is as close as another account gets."""
    return link_account("flickr", SECONDARY_LOGIN_ID, same_device_as=owner)


def fill_cache(operation: Operation, owner: AccountClient) -> None:
    read_json(UPLOAD.send(owner, owner.id))
    if operation.method == "GET":
        operation.send(owner, owner.id)


def assert_owner_is_isolated(response: TestResponse, owner: AccountClient) -> None:
    assert response.status_code < 500
    assert [value for value in (owner.id, *PRIVATE_VALUES) if value in response.text] == []
    assert owner.get_json(f"/uploads/{TICKET}")["state"] == "processing"
    photo = owner.get_json(f"/photos/{library.PRIVATE_PHOTO}", refresh=True)
    assert (photo["title"], photo["lat"] == 1) == (library.PRIVATE_PHOTO_TITLE, False)


def test_document_describes_every_route(app: Flask) -> None:
    routes = {
        Operation(method, rule.rule.replace("<", "{").replace(">", "}"))
        for rule in app.url_map.iter_rules()
        for method in (rule.methods or set()) - {"HEAD", "OPTIONS"}
    }

    assert routes == set(OPERATIONS)


def test_owner_can_read_the_private_values(owner: AccountClient) -> None:
    reads = [operation for operation in ACCOUNT_OPERATIONS if operation.method == "GET"]

    bodies = "".join(operation.send(owner, owner.id).text for operation in reads)

    assert [value for value in (owner.id, *PRIVATE_VALUES) if value not in bodies] == []


@pytest.mark.parametrize("operation", ACCOUNT_OPERATIONS, ids=str)
def test_account_is_refused_without_its_own_token(
    operation: Operation, owner: AccountClient, other_account: AccountClient
) -> None:
    fill_cache(operation, owner)
    unsigned_token = owner.token.rpartition(".")[0] + "."

    statuses = [
        operation.send(replace(owner, token=token), owner.id).status_code
        for token in ("", "not-a-token", unsigned_token, other_account.token)
    ]

    assert statuses == [401] * 4


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
def test_guest_and_other_account_reach_nothing_of_the_owner(
    operation: Operation, owner: AccountClient, other_account: AccountClient
) -> None:
    fill_cache(operation, owner)

    assert_owner_is_isolated(operation.send(other_account, owner.id, as_guest=True), owner)
    assert_owner_is_isolated(operation.send(other_account, owner.id), owner)


@pytest.mark.parametrize("operation", ACCOUNT_OPERATIONS, ids=str)
def test_removed_accounts_token_is_refused(operation: Operation, owner: AccountClient) -> None:
    fill_cache(operation, owner)
    owner.send("DELETE", f"/accounts/{owner.id}")

    response = operation.send(owner, owner.id)

    assert response.status_code == (204 if str(operation) == "DELETE /accounts/{id}" else 401)


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
def test_expired_link_can_only_sign_in_be_removed_and_handle_its_tickets(
    operation: Operation, owner: AccountClient, flickr: ControlClient
) -> None:
    fill_cache(operation, owner)
    flickr.expire_tokens(PRIMARY_LOGIN_ID)
    owner.get("/contacts", refresh=True)

    response = operation.send(owner, owner.id)

    assert (response.status_code == 401) == (str(operation) not in ALLOWED_AFTER_EXPIRY)
