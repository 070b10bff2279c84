"""Box's refresh tokens are single-use: a second refresh with the same one loses the grant."""

from collections.abc import Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from threading import Lock

import pytest

from dev.simulators.control import Fault
from lightstack.accounts import token_refresh
from lightstack.accounts.encryption import decrypt_credentials, encrypt_credentials
from lightstack.accounts.models import LinkedAccount
from lightstack.database import get_current_time
from lightstack.extensions import db
from tests.support.libraries import Library, OpenLibrary

REQUEST_COUNT = 20


class SeparateLocks:
    """Gives each thread a lock of its own, as if it ran in a process of its own."""

    def get(self, _account_id: str) -> Lock:
        return Lock()


def set_expiry_time_to_now(library: Library) -> None:
    with library.app.app_context():
        account = db.session.get_one(LinkedAccount, library.account.id)
        credentials = decrypt_credentials(account.encrypted_credentials)
        expired_credentials = replace(credentials, expires_at=get_current_time())
        account.encrypted_credentials = encrypt_credentials(expired_credentials)
        db.session.commit()


@pytest.fixture
def library(open_library: OpenLibrary) -> Library:
    return open_library("box")


@pytest.fixture
def request_thumbnails(library: Library) -> Iterator[Callable[[], set[int]]]:
    """Request twenty different thumbnails at once, and return the response statuses."""
    urls = [photo["thumbUrl"] for photo in library.list_photos()[:REQUEST_COUNT]]
    library.control.add_fault(Fault(kind="delay", operation="token", delay_seconds=0.3))

    def get_status(url: str) -> int:
        with library.account.get(url) as response:
            return response.status_code

    with ThreadPoolExecutor(REQUEST_COUNT) as executor:
        yield lambda: set(executor.map(get_status, urls))


def test_twenty_concurrent_requests_cause_one_refresh(
    library: Library, request_thumbnails: Callable[[], set[int]]
) -> None:
    library.control.expire_tokens(library.login_id)

    assert request_thumbnails() == {200}
    assert library.control.get_call_count("token") == 1


def test_the_row_lock_alone_allows_one_refresh(
    library: Library, request_thumbnails: Callable[[], set[int]], monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(token_refresh, "_account_locks", SeparateLocks())
    library.control.expire_tokens(library.login_id)

    assert request_thumbnails() == {200}
    assert library.control.get_call_count("token") == 1


def test_a_refused_refresh_is_not_repeated(
    library: Library, request_thumbnails: Callable[[], set[int]]
) -> None:
    library.control.revoke_tokens(library.login_id)

    assert request_thumbnails() == {401}
    assert library.control.get_call_count("token") == 1


def test_a_token_at_its_expiry_time_is_refreshed_before_use(
    library: Library, request_thumbnails: Callable[[], set[int]]
) -> None:
    set_expiry_time_to_now(library)

    assert request_thumbnails() == {200}
    assert library.control.get_call_count("token") == 1
    assert library.control.get_call_count("metadata") == REQUEST_COUNT


def test_the_index_is_served_while_the_token_endpoint_is_down(library: Library) -> None:
    library.refresh()
    set_expiry_time_to_now(library)
    library.control.add_fault(Fault(kind="status", operation="token", count=None))

    assert library.account.get_json("/photos", tab="photos")["items"]
