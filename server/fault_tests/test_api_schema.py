"""Schemathesis sends valid and invalid requests for every operation in `openapi.json`."""

import os
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from typing import Any

import httpx2
import pytest
import schemathesis
from hypothesis import HealthCheck, assume, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.production.accounts import Session, link_account
from dev.production.commands import MAX_REQUEST_LINE_BYTES, SERVER_DIRECTORY
from dev.production.processes import WAIT_TIMEOUT_SECONDS, wait_until
from dev.production.topology import Topology, TopologyOptions, run_topology
from lightstack.connectors.media_urls import ORIGINAL
from tests.support.image_files import build_image

EXAMPLE_COUNT = int(os.environ.get("SCHEMA_EXAMPLE_COUNT", "12"))
JPEG = build_image()
UNREACHABLE_LIMIT = "1000000"
OPTIONS = TopologyOptions(
    api_process_count=1,
    worker_count=1,
    settings={
        "ACCOUNT_REQUESTS_PER_MINUTE": UNREACHABLE_LIMIT,
        "FLICKR_HOURLY_CALL_LIMIT": UNREACHABLE_LIMIT,
        "GUEST_REQUESTS_PER_MINUTE": UNREACHABLE_LIMIT,
    },
)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(
    SERVER_DIRECTORY / "openapi.json",
    config=schemathesis.Config.from_dict(
        {"seed": 9, "generation": {"database": "none"}, "phases": {"coverage": {"enabled": False}}}
    ),
)


@dataclass(frozen=True)
class Caller:
    """`existing_ids` holds one id that the caller can open for each first path segment."""

    session: Session | None
    existing_ids: Mapping[str, str]


def fetch_existing_ids(client: httpx2.Client, photos_tab: str) -> dict[str, str]:
    def list_items(path: str) -> Any:
        return client.get(path, params={"tab": photos_tab}).json().get("items", [])

    wait_until(lambda: list_items("/photos"), "the first page of photos is available")
    photo = list_items("/photos")[0]
    ids = {"photos": photo["id"], "media": photo["id"], "people": photo["ownerId"]}
    for name in ("albums", "groups"):
        if items := list_items(f"/{name}"):
            ids[name] = items[0]["id"]
    return ids


@pytest.fixture(scope="module")
def topology(tmp_path_factory: pytest.TempPathFactory) -> Iterator[Topology]:
    with run_topology(tmp_path_factory.mktemp("schema"), OPTIONS) as topology:
        yield topology


@pytest.fixture(scope="module", params=["guest", "flickr", "dropbox"])
def caller(request: pytest.FixtureRequest, topology: Topology) -> Caller:
    if request.param == "guest":
        return Caller(None, fetch_existing_ids(topology.guest_client, "explore"))
    session = link_account(topology, request.param)
    with session.create_client() as client:
        return Caller(session, fetch_existing_ids(client, "photos"))


def apply_caller(case: schemathesis.Case[Any], caller: Caller) -> None:
    """A generated account or token would end every request at the authorisation check."""
    case.query.pop("account", None)
    case.headers.pop("Authorization", None)
    if caller.session is not None:
        case.query["account"] = caller.session.account_id
        case.headers["Authorization"] = f"Bearer {caller.session.token}"


def apply_existing_resources(case: schemathesis.Case[Any], caller: Caller) -> bool:
    """Replace a generated id or file with a real one. Return whether the case had either."""
    existing_id = caller.existing_ids.get(case.path.split("/")[1])
    if existing_id and "id" in case.path_parameters:
        case.path_parameters["id"] = existing_id
        if "variant" in case.path_parameters:
            case.path_parameters["variant"] = ORIGINAL
        return True
    if isinstance(case.body, dict) and "file" in case.body:
        form: dict[str, Any] = case.body
        form["file"] = JPEG
        return True
    return False


def send_and_validate(case: schemathesis.Case[Any], topology: Topology) -> None:
    response = case.call(topology.api_url, timeout=WAIT_TIMEOUT_SECONDS)
    # gunicorn refuses a longer URL itself, with an HTML page; test_limits.py covers that.
    assume(len(str(response.request.url)) <= MAX_REQUEST_LINE_BYTES)
    case.validate_response(response, checks=CHECKS)


@schema.parametrize()
@settings(max_examples=EXAMPLE_COUNT, deadline=None, suppress_health_check=list(HealthCheck))
def test_response_is_documented_and_no_server_error(
    case: schemathesis.Case[Any], topology: Topology, caller: Caller
) -> None:
    apply_caller(case, caller)

    send_and_validate(case, topology)
    if apply_existing_resources(case, caller):
        send_and_validate(case, topology)
