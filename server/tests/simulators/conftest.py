from collections.abc import Callable
from urllib.parse import parse_qs, urlsplit

import flickrapi
import pytest
from flickrapi.auth import OAuthFlickrInterface

from dev.simulators.control_client import ControlClient
from dev.simulators.logins import CLIENT_ID, CLIENT_SECRET, PRIMARY_LOGIN_ID, SECONDARY_LOGIN_ID


@pytest.fixture
def create_api(
    simulator_url: str, flickr: ControlClient, monkeypatch: pytest.MonkeyPatch
) -> Callable[..., flickrapi.FlickrAPI]:
    """Return a factory of signed-in `flickrapi` clients, which share no code with the connector."""
    services_url = f"{simulator_url}/flickr/services"
    monkeypatch.setattr(flickrapi.FlickrAPI, "REST_URL", f"{services_url}/rest/")
    monkeypatch.setattr(flickrapi.FlickrAPI, "UPLOAD_URL", f"{services_url}/upload/")
    for name, path in {
        "REQUEST_TOKEN_URL": "request_token",
        "AUTHORIZE_URL": "authorize",
        "ACCESS_TOKEN_URL": "access_token",
    }.items():
        monkeypatch.setattr(OAuthFlickrInterface, name, f"{services_url}/oauth/{path}")

    def sign_in(login_id: str, permission: str = "write") -> flickrapi.FlickrAPI:
        api = flickrapi.FlickrAPI(CLIENT_ID, CLIENT_SECRET, format="parsed-json", store_token=False)
        api.get_request_token(oauth_callback="lightstack://link")
        callback_url = flickr.submit_sign_in(api.auth_url(perms=permission), login_id)
        api.get_access_token(parse_qs(urlsplit(callback_url).query)["oauth_verifier"][0])
        return api

    return sign_in


@pytest.fixture
def field_notes(create_api: Callable[..., flickrapi.FlickrAPI]) -> flickrapi.FlickrAPI:
    return create_api(PRIMARY_LOGIN_ID)


@pytest.fixture
def studio(create_api: Callable[..., flickrapi.FlickrAPI]) -> flickrapi.FlickrAPI:
    return create_api(SECONDARY_LOGIN_ID)
