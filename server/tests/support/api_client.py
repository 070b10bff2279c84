"""Signs in through a simulator's real sign-in page, and sends requests as that account."""

from dataclasses import dataclass
from typing import Any, Protocol
from urllib.parse import parse_qsl, urlsplit

from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from dev.simulators.control_client import ControlClient
from dev.simulators.logins import PRIMARY_LOGIN_ID
from lightstack.config import APP_RETURN_URL


@dataclass(frozen=True)
class AccountClient:
    """Adds `account` and the bearer token to each request. Safe to share between threads."""

    client: FlaskClient
    account: dict[str, Any]
    token: str

    @property
    def id(self) -> str:
        return str(self.account["id"])

    def send(
        self, method: str, path: str, query: dict[str, Any] | None = None, **options: Any
    ) -> TestResponse:
        headers = {"Authorization": f"Bearer {self.token}", **options.pop("headers", {})}
        url = urlsplit(path)
        query_string = {"account": self.id, **dict(parse_qsl(url.query)), **(query or {})}
        return self.client.open(
            url.path, method=method, query_string=query_string, headers=headers, **options
        )

    def get(self, path: str, **query: Any) -> TestResponse:
        return self.send("GET", path, query)

    def get_json(self, path: str, **query: Any) -> Any:
        return read_json(self.get(path, **query))


class LinkAccount(Protocol):
    def __call__(
        self,
        service: str = "flickr",
        login_id: str = PRIMARY_LOGIN_ID,
        *,
        same_device_as: AccountClient | None = None,
    ) -> AccountClient: ...


@dataclass(frozen=True)
class SignIn:
    """A sign-in that has reached our callback, which is yet to be requested."""

    link_secret: str
    callback_url: str


def read_json(response: TestResponse, expected_status: int = 200) -> Any:
    assert response.status_code == expected_status, response.text
    return response.json


def start_sign_in(
    client: FlaskClient,
    control: ControlClient,
    service: str,
    login_id: str | None,
    token: str | None = None,
) -> SignIn:
    """A `login_id` of None presses Cancel."""
    response = client.post(
        "/accounts/link/start",
        json={"service": service, "returnUrl": APP_RETURN_URL},
        headers={"Authorization": f"Bearer {token}"} if token else {},
    )
    link = read_json(response)
    return SignIn(link["linkSecret"], control.submit_sign_in(link["authorizeUrl"], login_id))


def follow_callback(client: FlaskClient, sign_in: SignIn) -> dict[str, str]:
    """Return the query of the redirect to the app."""
    response = client.get(sign_in.callback_url)
    assert response.status_code == 302, response.text
    return dict(parse_qsl(urlsplit(response.location).query))


def complete_sign_in(client: FlaskClient, sign_in: SignIn) -> TestResponse:
    query = follow_callback(client, sign_in)
    assert "authorizationCode" in query, query
    body = {"authorizationCode": query["authorizationCode"], "linkSecret": sign_in.link_secret}
    return client.post("/accounts/link/complete", json=body)
