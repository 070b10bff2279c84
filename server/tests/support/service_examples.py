"""Recorded service responses, for parser tests."""

import json
from pathlib import Path

from lightstack.connectors.http import JsonObject
from lightstack.connectors.identity import Credentials, RemoteAccount

EXAMPLE_ACCOUNT = RemoteAccount(
    account_id="account",
    remote_user_id="user",
    display_name="Field Notes",
    credentials=Credentials(access_token="token"),
)


def load_example(fixtures_directory: Path, service: str, name: str) -> JsonObject:
    path = fixtures_directory / "services" / "examples" / service / f"{name}.json"
    return dict(json.loads(path.read_bytes()))
