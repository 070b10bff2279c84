"""Verifies the OAuth 1.0a signature of the current request with oauthlib."""

import hmac
import time
from collections.abc import Iterable

from flask import Response, request
from oauthlib.oauth1 import Client
from oauthlib.oauth1.rfc5849 import signature

from dev.simulators.logins import CLIENT_ID, CLIENT_SECRET

TIMESTAMP_TOLERANCE_SECONDS = 1800
REQUIRED_PARAMETERS = (
    "oauth_consumer_key",
    "oauth_nonce",
    "oauth_signature",
    "oauth_signature_method",
    "oauth_timestamp",
)


class OAuthProblemError(Exception):
    """A refusal in the format of the OAuth Problem Reporting extension."""

    def __init__(self, problem: str, status: int = 401) -> None:
        super().__init__(problem)
        self.problem = problem
        self.status = status

    def build_response(self) -> Response:
        return Response(f"oauth_problem={self.problem}", self.status, mimetype="text/plain")


class SignedRequest:
    """The parameters of the Authorization header, the query and the form's text fields."""

    def __init__(self) -> None:
        self._pairs: list[tuple[str, str]] = signature.collect_parameters(
            uri_query=request.query_string.decode(),
            body=list(request.form.items(multi=True)),
            headers=dict(request.headers),
            exclude_oauth_signature=False,
        )
        self._parameters: dict[str, str] = dict(self._pairs)

    @property
    def is_signed(self) -> bool:
        return any(name.startswith("oauth_") for name in self._parameters)

    def get_parameter(self, name: str) -> str:
        if name not in self._parameters:
            raise OAuthProblemError(f"parameter_absent&oauth_parameters_absent={name}", 400)
        return self._parameters[name]

    def verify_signature(self, token_secret: str, canonical_urls: Iterable[str] = ()) -> None:
        """Accept a signature over the request's own URL or over any of `canonical_urls`."""
        key, _, received, method, timestamp = map(self.get_parameter, REQUIRED_PARAMETERS)
        if key != CLIENT_ID:
            raise OAuthProblemError("consumer_key_unknown")
        if method != "HMAC-SHA1":
            raise OAuthProblemError("signature_method_rejected", 400)
        if not _is_recent(timestamp):
            raise OAuthProblemError("timestamp_refused")
        urls = [request.base_url, *canonical_urls]
        expected_signatures = (self._compute_signature(url, token_secret) for url in urls)
        if not any(hmac.compare_digest(item, received.encode()) for item in expected_signatures):
            raise OAuthProblemError("signature_invalid")

    def _compute_signature(self, url: str, token_secret: str) -> bytes:
        signed_pairs = [pair for pair in self._pairs if pair[0] != "oauth_signature"]
        base_string = signature.signature_base_string(
            request.method,
            signature.base_string_uri(url),
            signature.normalize_parameters(signed_pairs),
        )
        client = Client(CLIENT_ID, CLIENT_SECRET, resource_owner_secret=token_secret)
        return str(signature.sign_hmac_sha1_with_client(base_string, client)).encode()


def _is_recent(timestamp: str) -> bool:
    return timestamp.isdecimal() and abs(time.time() - int(timestamp)) < TIMESTAMP_TOLERANCE_SECONDS
