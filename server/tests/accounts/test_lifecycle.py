from datetime import timedelta
from typing import Any

import pytest
from flask import Flask
from sqlalchemy import select, update

from dev.simulators.control_client import ControlClient
from dev.simulators.logins import PRIMARY_LOGIN_ID, SECONDARY_LOGIN_ID
from lightstack.accounts.models import LinkedAccount, PendingLink, User
from lightstack.accounts.service_calls import call_as_account
from lightstack.accounts.snapshot import load_account
from lightstack.accounts.tasks import purge_unused_records
from lightstack.connectors.errors import TokenRevokedError
from lightstack.connectors.identity import RemoteAccount
from lightstack.database import get_current_time
from lightstack.extensions import db
from tests.support.api_client import (
    AccountClient,
    LinkAccount,
    complete_sign_in,
    read_json,
    start_sign_in,
)


def get_status(account: AccountClient) -> str:
    return str(account.get_json("/accounts")["items"][0]["status"])


def list_ids(app: Flask, model: type[LinkedAccount | PendingLink | User]) -> list[str]:
    with app.app_context():
        return list(db.session.scalars(select(model.id)))


def set_idle_days(app: Flask, day_count: int) -> None:
    with app.app_context():
        last_used_at = get_current_time() - timedelta(days=day_count)
        db.session.execute(update(LinkedAccount).values(last_used_at=last_used_at))
        db.session.commit()


def run_purge(app: Flask) -> None:
    with app.app_context():
        purge_unused_records.run()


def sign_in_again(owner: AccountClient, flickr: ControlClient) -> Any:
    sign_in = start_sign_in(owner.client, flickr, "flickr", PRIMARY_LOGIN_ID, owner.token)
    return read_json(complete_sign_in(owner.client, sign_in))


def revoke_link(owner: AccountClient, flickr: ControlClient) -> Any:
    flickr.revoke_tokens(PRIMARY_LOGIN_ID)
    return read_json(owner.get("/photos"), 401)


def test_same_identity_again_is_already_linked(owner: AccountClient, flickr: ControlClient) -> None:
    result = sign_in_again(owner, flickr)

    assert (result["account"]["id"], result["alreadyLinked"]) == (owner.id, True)


def test_same_identity_on_another_device_is_a_separate_account(
    owner: AccountClient, link_account: LinkAccount
) -> None:
    assert link_account().id != owner.id


def test_revoked_token_marks_only_its_account(
    owner: AccountClient, link_account: LinkAccount, flickr: ControlClient
) -> None:
    studio = link_account("flickr", SECONDARY_LOGIN_ID, same_device_as=owner)

    error = revoke_link(owner, flickr)

    assert error["code"] == "account_revoked"
    assert (get_status(owner), get_status(studio)) == ("revoked", "active")


def test_signing_in_again_repairs_the_account(owner: AccountClient, flickr: ControlClient) -> None:
    revoke_link(owner, flickr)

    result = sign_in_again(owner, flickr)

    assert (result["account"]["id"], result["alreadyLinked"]) == (owner.id, False)
    assert owner.get("/photos").status_code == 200


def test_signing_in_as_someone_else_leaves_the_revoked_account(
    owner: AccountClient, link_account: LinkAccount, flickr: ControlClient
) -> None:
    revoke_link(owner, flickr)

    studio = link_account("flickr", SECONDARY_LOGIN_ID, same_device_as=owner)

    assert (get_status(owner), get_status(studio)) == ("revoked", "active")


def test_late_failure_of_an_old_token_keeps_a_newer_sign_in(
    app: Flask, owner: AccountClient, flickr: ControlClient
) -> None:
    def fail_after_new_sign_in(_account: RemoteAccount) -> None:
        sign_in_again(owner, flickr)
        raise TokenRevokedError

    with app.app_context():
        snapshot = load_account(owner.id)
        assert snapshot is not None
        with pytest.raises(TokenRevokedError):
            call_as_account(snapshot, fail_after_new_sign_in)

    assert get_status(owner) == "active"


def test_removing_the_last_account_deletes_its_user(app: Flask, owner: AccountClient) -> None:
    owner.send("DELETE", f"/accounts/{owner.id}")

    assert (list_ids(app, LinkedAccount), list_ids(app, User)) == ([], [])


def test_removing_one_account_keeps_the_other(
    app: Flask, owner: AccountClient, link_account: LinkAccount
) -> None:
    studio = link_account("flickr", SECONDARY_LOGIN_ID, same_device_as=owner)

    owner.send("DELETE", f"/accounts/{owner.id}")

    assert list_ids(app, LinkedAccount) == [studio.id]


def test_removed_accounts_token_does_not_block_a_sign_in(
    owner: AccountClient, link_account: LinkAccount
) -> None:
    owner.send("DELETE", f"/accounts/{owner.id}")

    assert get_status(link_account(same_device_as=owner)) == "active"


@pytest.mark.usefixtures("owner")
@pytest.mark.parametrize(("idle_days", "expected_count"), [(364, 1), (366, 0)])
def test_account_unused_for_a_year_is_purged(
    app: Flask, idle_days: int, expected_count: int
) -> None:
    set_idle_days(app, idle_days)

    run_purge(app)

    assert len(list_ids(app, LinkedAccount)) == expected_count


def test_request_postpones_the_purge(app: Flask, owner: AccountClient) -> None:
    set_idle_days(app, 366)
    owner.get("/accounts")

    run_purge(app)

    assert list_ids(app, LinkedAccount) == [owner.id]


def test_abandoned_sign_in_is_purged(app: Flask, flickr: ControlClient) -> None:
    start_sign_in(app.test_client(), flickr, "flickr", PRIMARY_LOGIN_ID)
    with app.app_context():
        db.session.execute(update(PendingLink).values(expires_at=get_current_time()))
        db.session.commit()

    run_purge(app)

    assert list_ids(app, PendingLink) == []
