"""Calls Flickr's REST API and unwraps its envelope."""

from collections.abc import Mapping
from urllib.parse import urlencode

import httpx2

from lightstack.connectors.flickr.endpoints import FlickrEndpoints
from lightstack.connectors.flickr.errors import create_api_error, raise_for_http_error
from lightstack.connectors.http import (
    JsonObject,
    parse_json_object,
    send_request,
    translate_parse_errors,
)
from lightstack.connectors.identity import RemoteAccount
from lightstack.connectors.oauth1 import create_authorization_header
from lightstack.connectors.protocols import ConnectorContext

Parameter = str | int | float | None


class FlickrClient:
    """`method` omits the `flickr.` prefix. A parameter that is None is not sent."""

    def __init__(self, context: ConnectorContext, endpoints: FlickrEndpoints) -> None:
        self.context = context
        self.endpoints = endpoints

    def read(
        self, method: str, account: RemoteAccount | None, /, **parameters: Parameter
    ) -> JsonObject:
        fields = _build_fields(method, parameters)
        if account is None:
            fields["api_key"] = self.context.client_id
        request = self.context.http_client.build_request(
            "GET", f"{self.endpoints.rest_url}?{urlencode(fields)}"
        )
        return self._send_call(method, account, request, form_fields=None)

    def write(self, method: str, account: RemoteAccount, /, **parameters: Parameter) -> JsonObject:
        fields = _build_fields(method, parameters)
        request = self.context.http_client.build_request(
            "POST", self.endpoints.rest_url, data=fields
        )
        return self._send_call(method, account, request, form_fields=fields)

    def _send_call(
        self,
        method: str,
        account: RemoteAccount | None,
        request: httpx2.Request,
        form_fields: Mapping[str, str] | None,
    ) -> JsonObject:
        self.context.quota.consume_call(account.account_id if account else None)
        if account is not None:
            request.headers["Authorization"] = create_authorization_header(
                self.context, account.credentials, request.method, str(request.url), form_fields
            )
        return parse_envelope(method, send_request(self.context.http_client, request))


class FlickrClientMixin:
    """The base of the classes that together make up `FlickrConnector`."""

    client: FlickrClient


@translate_parse_errors()
def parse_envelope(method: str, response: httpx2.Response) -> JsonObject:
    raise_for_http_error(response)
    body = parse_json_object(response)
    if body["stat"] != "ok":
        raise create_api_error(method, int(body["code"]))
    return body


def _build_fields(method: str, parameters: Mapping[str, Parameter]) -> dict[str, str]:
    fields = {name: str(value) for name, value in parameters.items() if value is not None}
    return fields | {"method": f"flickr.{method}", "format": "json", "nojsoncallback": "1"}
