"""The three steps of an OAuth 1.0a sign-in, shared by the Flickr and SmugMug simulators."""

import secrets
from collections.abc import Iterable
from dataclasses import dataclass, replace
from urllib.parse import urlencode

from flask import abort, request
from werkzeug import Response

from dev.simulators.base import SimulatorContext
from dev.simulators.oauth1_signature import OAuthProblemError, SignedRequest
from dev.simulators.sign_in import get_submitted_login, redirect_to_callback, render_sign_in_page


@dataclass(frozen=True)
class RequestToken:
    secret: str
    callback_url: str
    verifier: str | None = None
    login_id: str = ""
    permission: str = ""


@dataclass(frozen=True)
class AccessToken:
    token: str
    secret: str
    login_id: str
    permission: str
    is_revoked: bool = False


class OAuth1Server:
    def __init__(self, context: SimulatorContext, service_name: str) -> None:
        self._logins = context.logins
        self._service_name = service_name
        self._request_tokens = context.state.open_map("request_tokens", RequestToken)
        self._access_tokens = context.state.open_map("access_tokens", AccessToken)

    def issue_request_token(self) -> Response:
        signed_request = SignedRequest()
        signed_request.verify_signature(token_secret="")
        token, secret = secrets.token_hex(16), secrets.token_hex(8)
        callback_url = signed_request.get_parameter("oauth_callback")
        self._request_tokens.put(token, RequestToken(secret, callback_url))
        return build_form_response(
            oauth_callback_confirmed="true", oauth_token=token, oauth_token_secret=secret
        )

    def authorize_request_token(self, permission: str) -> Response:
        """Show the sign-in page, or handle its form. Cancel redirects without a verifier."""
        token = request.args["oauth_token"]
        request_token = self._request_tokens.get(token)
        if request_token is None:
            abort(400, "This sign-in has expired. Start again from the app.")
        if request.method == "GET":
            page = render_sign_in_page(self._service_name, self._logins)
            return Response(page, mimetype="text/html")
        login = get_submitted_login(self._logins)
        if login is None:
            self._request_tokens.pop(token)
            return redirect_to_callback(request_token.callback_url, {"oauth_token": token})
        verifier = secrets.token_hex(8)
        approved = replace(
            request_token, verifier=verifier, login_id=login.id, permission=permission
        )
        self._request_tokens.put(token, approved)
        return redirect_to_callback(
            request_token.callback_url, {"oauth_token": token, "oauth_verifier": verifier}
        )

    def issue_access_token(self) -> AccessToken:
        signed_request = SignedRequest()
        request_token = self._request_tokens.pop(signed_request.get_parameter("oauth_token"))
        if request_token is None:
            raise OAuthProblemError("token_rejected")
        signed_request.verify_signature(request_token.secret)
        if signed_request.get_parameter("oauth_verifier") != request_token.verifier:
            raise OAuthProblemError("verifier_invalid")
        access_token = AccessToken(
            token=secrets.token_hex(16),
            secret=secrets.token_hex(8),
            login_id=request_token.login_id,
            permission=request_token.permission,
        )
        self._access_tokens.put(access_token.token, access_token)
        return access_token

    def authenticate_request(self, canonical_urls: Iterable[str] = ()) -> AccessToken | None:
        """Return the request's verified token, revoked or not, or None if it is unsigned."""
        signed_request = SignedRequest()
        if not signed_request.is_signed:
            return None
        access_token = self._access_tokens.get(signed_request.get_parameter("oauth_token"))
        if access_token is None:
            raise OAuthProblemError("token_rejected")
        signed_request.verify_signature(access_token.secret, canonical_urls)
        return access_token

    def revoke_tokens(self, login_id: str) -> None:
        for access_token in self._list_tokens(login_id):
            self._access_tokens.put(access_token.token, replace(access_token, is_revoked=True))

    def delete_tokens(self, login_id: str) -> None:
        for access_token in self._list_tokens(login_id):
            self._access_tokens.pop(access_token.token)

    def _list_tokens(self, login_id: str) -> list[AccessToken]:
        return [token for token in self._access_tokens.values() if token.login_id == login_id]


def build_form_response(**fields: str) -> Response:
    return Response(urlencode(fields), mimetype="text/plain")
