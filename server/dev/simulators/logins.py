"""The test logins and the client credentials that every simulator accepts."""

from dataclasses import dataclass
from pathlib import Path

from pydantic import TypeAdapter

CLIENT_ID = "simulator-client-id"
CLIENT_SECRET = "simulator-client-secret"

PRIMARY_LOGIN_ID = "field-notes"
SECONDARY_LOGIN_ID = "studio"
EMPTY_LOGIN_ID = "empty"

PROJECT_DIRECTORY = Path(__file__).resolve().parents[3]
TEST_LOGINS_PATH = PROJECT_DIRECTORY / "dev" / "test-logins.json"


@dataclass(frozen=True)
class Login:
    id: str
    name: str


def load_logins(service: str) -> list[Login]:
    return TypeAdapter(dict[str, list[Login]]).validate_json(TEST_LOGINS_PATH.read_bytes())[service]
