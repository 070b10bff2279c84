import html
import re
from collections.abc import Callable
from datetime import timedelta
from urllib.parse import parse_qs, urlsplit

import pytest
from flask import Flask
from flask.testing import FlaskClient
from sqlalchemy import func, select, update
from werkzeug.test import TestResponse

from dev.simulators.control import Fault
from dev.simulators.control_client import ControlClient
from dev.simulators.logins import PRIMARY_LOGIN_ID, SECONDARY_LOGIN_ID
from lightstack.accounts.models import LinkedAccount, PendingLink
from lightstack.database import get_current_time
from lightstack.extensions import db
from tests.support import flickr_library as library
from tests.support.api_client import (
    AccountClient,
    LinkAccount,
    SignIn,
    follow_callback,
    read_json,
    start_sign_in,
)


@pytest.fixture
def sign_in(client: FlaskClient, flickr: ControlClient) -> SignIn:
    return start_sign_in(client, flickr, "flickr", PRIMARY_LOGIN_ID)


@pytest.fixture
def authorization_code(client: FlaskClient, sign_in: SignIn) -> str:
    return follow_callback(client, sign_in)["authorizationCode"]


def complete_link(client: FlaskClient, authorization_code: str, link_secret: str) -> TestResponse:
    body = {"authorizationCode": authorization_code, "linkSecret": link_secret}
    return client.post("/accounts/link/complete", json=body)


def count_accounts(app: Flask) -> int | None:
    with app.app_context():
        return db.session.scalar(select(func.count(LinkedAccount.id)))


def expire_pending_links(app: Flask) -> None:
    with app.app_context():
        expires_at = get_current_time() - timedelta(seconds=1)
        db.session.execute(update(PendingLink).values(expires_at=expires_at))
        db.session.commit()


def test_sign_in_returns_the_flickr_identity(owner: AccountClient) -> None:
    expected = {"displayName": "Field Notes", "personId": library.FIELD_NOTES, "status": "active"}

    assert owner.account.items() >= expected.items()


def test_only_a_free_account_has_a_non_public_limit(link_account: LinkAccount) -> None:
    accounts = [link_account("flickr", login) for login in (PRIMARY_LOGIN_ID, SECONDARY_LOGIN_ID)]

    assert [account.account["nonPublicPhotoLimit"] for account in accounts] == [None, 50]


@pytest.mark.usefixtures("authorization_code")
def test_no_account_exists_before_completion(app: Flask) -> None:
    assert count_accounts(app) == 0


def test_cancel_returns_to_the_app_with_an_error(
    client: FlaskClient, flickr: ControlClient
) -> None:
    cancelled_sign_in = start_sign_in(client, flickr, "flickr", None)

    assert follow_callback(client, cancelled_sign_in) == {"error": "access_denied"}


def test_outage_during_the_exchange_returns_to_the_app_with_an_error(
    client: FlaskClient, flickr: ControlClient, sign_in: SignIn
) -> None:
    flickr.add_fault(Fault(kind="status", operation="access_token"))

    assert follow_callback(client, sign_in)["error"] == "link_failed"


@pytest.mark.parametrize(
    "return_url", ["https://example.com/link", "lightstack://link.example.com", "lightstack://"]
)
def test_unlisted_return_url_is_refused(client: FlaskClient, return_url: str) -> None:
    body = {"service": "flickr", "returnUrl": return_url}

    error = read_json(client.post("/accounts/link/start", json=body), 422)

    assert list(error["fieldErrors"]) == ["returnUrl"]


def test_code_is_refused_with_another_sign_ins_secret(
    client: FlaskClient, flickr: ControlClient, authorization_code: str
) -> None:
    other_secret = start_sign_in(client, flickr, "flickr", SECONDARY_LOGIN_ID).link_secret

    assert complete_link(client, authorization_code, other_secret).status_code == 400


def test_code_is_refused_without_a_secret(client: FlaskClient, authorization_code: str) -> None:
    response = client.post(
        "/accounts/link/complete", json={"authorizationCode": authorization_code}
    )

    assert list(read_json(response, 422)["fieldErrors"]) == ["linkSecret"]


def test_expired_code_is_refused(
    app: Flask, client: FlaskClient, sign_in: SignIn, authorization_code: str
) -> None:
    expire_pending_links(app)

    assert complete_link(client, authorization_code, sign_in.link_secret).status_code == 400


def test_code_works_once(client: FlaskClient, sign_in: SignIn, authorization_code: str) -> None:
    responses = [complete_link(client, authorization_code, sign_in.link_secret) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 400]


def test_callback_works_once(client: FlaskClient, sign_in: SignIn) -> None:
    assert [client.get(sign_in.callback_url).status_code for _ in range(2)] == [302, 400]


def test_late_callback_explains_that_the_sign_in_expired(
    app: Flask, client: FlaskClient, sign_in: SignIn
) -> None:
    expire_pending_links(app)

    assert "This sign-in has expired" in client.get(sign_in.callback_url).text


def test_callback_page_links_the_chosen_one_of_several_identities(
    client: FlaskClient, get_control: Callable[[str], ControlClient]
) -> None:
    sign_in = start_sign_in(client, get_control("instagram"), "instagram", "portfolio")
    page = client.get(sign_in.callback_url).text
    _, (url, name) = re.findall(r'class="option" href="(.+?)">(.+?)<', page)

    code = parse_qs(urlsplit(url).query)["authorizationCode"][0]
    result = read_json(complete_link(client, code, sign_in.link_secret))

    assert result["account"]["displayName"] == html.unescape(name)
