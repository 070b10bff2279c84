"""The guest or account behind a request, and its access to a service."""

from collections.abc import Callable
from dataclasses import dataclass, replace
from typing import TypeVar

from flask import Response, request
from marshmallow import Schema

from lightstack.accounts.auth import get_optional_account
from lightstack.accounts.service_calls import call_as_account
from lightstack.accounts.snapshot import AccountSnapshot
from lightstack.alerts.reporting import alert_operator_on_failure
from lightstack.connectors.capabilities import Capabilities, Tab
from lightstack.connectors.errors import UnsupportedOperationError
from lightstack.connectors.identity import RemoteAccount
from lightstack.connectors.ids import parse_id
from lightstack.connectors.protocols import Connector
from lightstack.errors import UnauthorizedError
from lightstack.photos.browsers import select_browser
from lightstack.photos.cache import build_cache_request, invalidate_account
from lightstack.photos.presenter import Presenter
from lightstack.photos.request_schemas import ReadQuery
from lightstack.runtime import get_connector, get_runtime

RoleT = TypeVar("RoleT")
ValueT = TypeVar("ValueT")
Read = Callable[[RemoteAccount | None], object]


@dataclass(frozen=True)
class Caller:
    connector: Connector
    account: AccountSnapshot | None

    @property
    def capabilities(self) -> Capabilities:
        return self.connector.info.capabilities

    def get_role(self, role: type[RoleT], is_declared: bool) -> RoleT:
        """Return the service's implementation of `role`, or refuse an undeclared capability."""
        browser = select_browser(self.connector).browser
        if not is_declared or not isinstance(browser, role):
            raise self._create_unsupported_error(role.__name__)
        return browser

    def get_tab_role(self, role: type[RoleT], tab: Tab) -> RoleT:
        return self.get_role(role, tab in self.capabilities.tabs)

    def ensure_declared(self, is_declared: bool, feature: str) -> None:
        if not is_declared:
            raise self._create_unsupported_error(feature)

    def parse_id(self, api_id: str) -> str:
        return parse_id(self.connector.info.service, api_id)

    def parse_owner(self, owner: str | None) -> str | None:
        """Return another person's remote id, or None for the caller's own items."""
        if owner is None and self.account is None:
            raise UnauthorizedError("A guest must send `owner`")
        if owner is None or (self.account and owner == self.account.person_id):
            return None
        self.ensure_declared(self.capabilities.public_browsing, "owner")
        return self.parse_id(owner)

    def build_response(self, schema: Schema, query: ReadQuery, read: Read) -> Response:
        return Response(self.read_body(schema, query, read), mimetype="application/json")

    def read_body(self, schema: Schema, query: ReadQuery, read: Read) -> bytes:
        """Serialise the record that `read` returns, cached by the request's path and `query`."""
        service = self.connector.info.service

        def fetch_body() -> bytes:
            with alert_operator_on_failure(service):
                record = call_as_account(self.account, read) if self.account else read(None)
            return Presenter(service, self.account).serialise(schema, record)

        if not select_browser(self.connector).is_cached:
            return fetch_body()
        resource = f"{request.path} {replace(query, account=None, refresh=False)!r}"
        cache_request = build_cache_request(service, self.account, resource, refresh=query.refresh)
        return get_runtime().response_cache.get_or_fetch(cache_request, fetch_body)

    def run_write(self, operation: Callable[[RemoteAccount], ValueT]) -> ValueT:
        account = require_signed_in(self.account)
        try:
            with alert_operator_on_failure(account.service):
                return call_as_account(account, operation)
        finally:
            # A write that failed may still have taken effect.
            invalidate_account(account)

    def _create_unsupported_error(self, feature: str) -> UnsupportedOperationError:
        info = self.connector.info
        return UnsupportedOperationError(
            f"{info.name} doesn't offer that.", detail=f"{info.service} does not support {feature}"
        )


def identify_caller() -> Caller:
    """Authorise the request. A guest browses the first service that has public photos."""
    account = get_optional_account()
    if account is not None:
        return Caller(get_connector(account.service), account)
    for connector in get_runtime().connectors.values():
        if connector.info.capabilities.public_browsing:
            return Caller(connector, None)
    raise UnsupportedOperationError(
        "Public photos aren't available on this server.",
        detail="No configured service declares publicBrowsing",
    )


def require_signed_in(account: ValueT | None) -> ValueT:
    if account is None:
        raise UnauthorizedError("This request needs `account`")
    return account
