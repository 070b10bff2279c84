from collections.abc import Callable

import httpx2
import pytest
from flickrapi import FlickrAPI, FlickrError
from oauthlib.oauth1 import SIGNATURE_TYPE_QUERY, Client

from dev.simulators.control_client import ControlClient
from dev.simulators.flickr.seed.users import FIELD_NOTES_ID
from dev.simulators.logins import CLIENT_ID, CLIENT_SECRET, PRIMARY_LOGIN_ID
from tests.support.flickr_calls import REST_PATH, build_guest_query

LOGIN_QUERY = "method=flickr.test.login&format=json&nojsoncallback=1"


def create_signer(api: FlickrAPI, **options: str) -> Client:
    token = api.token_cache.token
    defaults = {"client_secret": CLIENT_SECRET, "resource_owner_secret": token.token_secret}
    return Client(CLIENT_ID, resource_owner_key=token.token, **(defaults | options))


def test_sign_in_identifies_the_chosen_login(field_notes: FlickrAPI) -> None:
    assert field_notes.test.login()["user"]["id"] == FIELD_NOTES_ID


@pytest.mark.parametrize(
    ("options", "problem"),
    [
        ({"client_secret": "wrong"}, "signature_invalid"),
        ({"resource_owner_secret": "wrong"}, "signature_invalid"),
        ({"timestamp": "1000000000"}, "timestamp_refused"),
    ],
)
def test_invalid_signature_is_refused(
    field_notes: FlickrAPI,
    http_client: httpx2.Client,
    simulator_url: str,
    options: dict[str, str],
    problem: str,
) -> None:
    signer = create_signer(field_notes, **options)
    url, headers, _ = signer.sign(f"{simulator_url}{REST_PATH}?{LOGIN_QUERY}")

    response = http_client.get(url, headers=headers)

    assert (response.status_code, response.text) == (401, f"oauth_problem={problem}")


def test_argument_added_after_signing_is_refused(
    field_notes: FlickrAPI, http_client: httpx2.Client, simulator_url: str
) -> None:
    url, headers, _ = create_signer(field_notes).sign(f"{simulator_url}{REST_PATH}?{LOGIN_QUERY}")

    assert http_client.get(f"{url}&page=2", headers=headers).status_code == 401


def test_query_signature_over_the_real_url_is_accepted(
    field_notes: FlickrAPI, http_client: httpx2.Client, simulator_url: str
) -> None:
    signer = create_signer(field_notes, signature_type=SIGNATURE_TYPE_QUERY)
    url, _, _ = signer.sign(f"https://api.flickr.com/services/rest?{LOGIN_QUERY}")

    response = http_client.get(url.replace("https://api.flickr.com", f"{simulator_url}/flickr"))

    assert response.json()["user"]["id"] == FIELD_NOTES_ID


def test_revoked_token_gives_code_98(field_notes: FlickrAPI, flickr: ControlClient) -> None:
    flickr.revoke_tokens(PRIMARY_LOGIN_ID)

    with pytest.raises(FlickrError, match="Error: 98:"):
        field_notes.test.login()


def test_expired_token_gives_http_401(field_notes: FlickrAPI, flickr: ControlClient) -> None:
    flickr.expire_tokens(PRIMARY_LOGIN_ID)

    with pytest.raises(FlickrError, match="401"):
        field_notes.test.login()


def test_read_token_cannot_write(create_api: Callable[..., FlickrAPI]) -> None:
    api = create_api(PRIMARY_LOGIN_ID, permission="read")

    with pytest.raises(FlickrError, match="Error: 99:"):
        api.photos.setMeta(photo_id="101", title="Changed")


def test_unknown_api_key_fails_with_http_200(
    http_client: httpx2.Client, simulator_url: str
) -> None:
    query = build_guest_query("flickr.interestingness.getList", api_key="unknown")

    response = http_client.get(simulator_url + REST_PATH, params=query)

    assert (response.status_code, response.json()["code"]) == (200, 100)
