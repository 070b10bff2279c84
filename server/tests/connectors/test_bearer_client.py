import httpx2
import pytest

from lightstack.connectors.bearer_client import BearerClient, require_trusted_url
from lightstack.connectors.errors import ServiceUnavailableError, TokenExpiredError
from lightstack.connectors.identity import Credentials
from lightstack.connectors.onedrive.client import raise_for_error

TRUSTED_URLS = ("https://service.invalid/api",)
REDIRECTING_URL = "https://service.invalid/content"


@pytest.fixture
def sent_requests() -> list[httpx2.Request]:
    return []


@pytest.fixture
def bearer_client(sent_requests: list[httpx2.Request]) -> BearerClient:
    """Its transport redirects `REDIRECTING_URL` to another host, and answers the rest with 401."""

    def handle_request(request: httpx2.Request) -> httpx2.Response:
        sent_requests.append(request)
        if request.url == REDIRECTING_URL:
            return httpx2.Response(302, headers={"Location": "https://download.invalid/signed"})
        return httpx2.Response(401)

    http_client = httpx2.Client(transport=httpx2.MockTransport(handle_request))
    return BearerClient(http_client, Credentials(access_token="token"), raise_for_error)


def test_a_401_for_the_token_is_an_expired_token(bearer_client: BearerClient) -> None:
    with pytest.raises(TokenExpiredError):
        bearer_client.send("GET", "https://service.invalid/me")


def test_a_401_for_a_signed_url_is_not_an_expired_token(bearer_client: BearerClient) -> None:
    with pytest.raises(ServiceUnavailableError):
        bearer_client.send("PUT", "https://upload.invalid/signed", sends_token=False)


def test_a_redirect_to_another_host_drops_the_token(
    bearer_client: BearerClient, sent_requests: list[httpx2.Request]
) -> None:
    with pytest.raises(ServiceUnavailableError):
        bearer_client.send("GET", REDIRECTING_URL)

    assert ["Authorization" in request.headers for request in sent_requests] == [True, False]


@pytest.mark.parametrize("url", ["https://service.invalid/a", "https://dl.service.invalid/a"])
def test_a_url_on_a_trusted_domain_is_accepted(url: str) -> None:
    assert require_trusted_url(url, TRUSTED_URLS) == url


@pytest.mark.parametrize(
    "url",
    [
        "https://otherservice.invalid/a",
        "https://service.invalid.other.invalid/a",
        "http://service.invalid/a",
        "https://service.invalid:8443/a",
    ],
)
def test_a_url_on_another_origin_is_refused(url: str) -> None:
    with pytest.raises(ServiceUnavailableError):
        require_trusted_url(url, TRUSTED_URLS)
