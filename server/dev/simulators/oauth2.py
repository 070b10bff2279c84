"""An OAuth 2 authorisation server. A simulator adds the routes and its own error format."""

import base64
import hashlib
import secrets
import time
from dataclasses import dataclass, replace
from typing import Literal

from flask import abort, request
from flask.typing import ResponseReturnValue
from pydantic import JsonValue

from dev.simulators.base import SimulatorContext
from dev.simulators.logins import CLIENT_ID, CLIENT_SECRET, Login
from dev.simulators.sign_in import get_submitted_login, redirect_to_callback, render_sign_in_page

# `stable` keeps one refresh token; `rotating` issues a new one and still accepts the old one;
# `single_use` invalidates the old refresh token and its access token.
RefreshPolicy = Literal["none", "stable", "rotating", "single_use"]
TokenState = Literal["active", "expired", "revoked"]


class GrantError(Exception):
    """The token endpoint refuses the request with the RFC 6749 code `error`."""

    def __init__(self, error: str) -> None:
        super().__init__(error)
        self.error = error


class AccessTokenError(Exception):
    def __init__(self, reason: Literal["missing", "unknown", "expired", "revoked"]) -> None:
        super().__init__(reason)
        self.reason = reason


@dataclass(frozen=True, kw_only=True)
class OAuth2Policy:
    service_name: str
    refresh: RefreshPolicy
    token_lifetime_seconds: int | None = 3600
    requires_pkce: bool = False


@dataclass(frozen=True)
class AuthorizationCode:
    login_id: str
    redirect_uri: str
    code_challenge: str | None
    scope: str


@dataclass(frozen=True)
class Token:
    access_token: str
    refresh_token: str | None
    login_id: str
    grant_id: str
    scope: str
    issued_at: float
    state: TokenState = "active"


class OAuth2Server:
    def __init__(self, context: SimulatorContext, policy: OAuth2Policy) -> None:
        self._context = context
        self._policy = policy
        self._codes = context.state.open_map("oauth2_codes", AuthorizationCode)
        self._tokens = context.state.open_map("oauth2_tokens", Token)

    def handle_sign_in(self, **callback_parameters: str) -> ResponseReturnValue:
        """Serve GET and POST of the sign-in page."""
        if request.args.get("client_id") != CLIENT_ID or "redirect_uri" not in request.args:
            abort(400, "client_id is unknown or redirect_uri is missing")
        if self._policy.requires_pkce and request.args.get("code_challenge_method") != "S256":
            abort(400, "code_challenge_method must be S256")
        if request.method == "GET":
            return render_sign_in_page(self._policy.service_name, self._context.logins)
        redirect_uri, state = request.args["redirect_uri"], request.args.get("state", "")
        login = get_submitted_login(self._context.logins)
        if login is None:
            return redirect_to_callback(redirect_uri, {"error": "access_denied", "state": state})
        code = secrets.token_urlsafe()
        challenge, scope = request.args.get("code_challenge"), request.args.get("scope", "")
        self._codes.put(code, AuthorizationCode(login.id, redirect_uri, challenge, scope))
        parameters = {"code": code, "state": state, **callback_parameters}
        return redirect_to_callback(redirect_uri, parameters)

    def grant_token(self) -> Token:
        """Serve the token endpoint, from the form or the query string. Raises `GrantError`."""
        self.authenticate_client()
        with self._context.state.lock:
            match request.values.get("grant_type", "authorization_code"):
                case "authorization_code":
                    return self._redeem_code()
                case "refresh_token":
                    return self._redeem_refresh_token()
                case _:
                    raise GrantError("unsupported_grant_type")

    def format_token(self, token: Token) -> dict[str, JsonValue]:
        """Return the standard fields of a token response."""
        body: dict[str, JsonValue] = {"access_token": token.access_token, "token_type": "bearer"}
        if self._policy.token_lifetime_seconds is not None:
            body["expires_in"] = self._policy.token_lifetime_seconds
        is_refresh = request.values.get("grant_type") == "refresh_token"
        if token.refresh_token and not (is_refresh and self._policy.refresh == "stable"):
            body["refresh_token"] = token.refresh_token
        return body

    def issue_token(self, login_id: str, scope: str = "") -> Token:
        """Start a new grant."""
        refresh_token = None if self._policy.refresh == "none" else secrets.token_urlsafe()
        grant_id = secrets.token_hex(8)
        token = Token(
            secrets.token_urlsafe(), refresh_token, login_id, grant_id, scope, time.time()
        )
        self._tokens.put(token.access_token, token)
        return token

    def authenticate_client(self) -> None:
        fields = request.values
        if (fields.get("client_id"), fields.get("client_secret")) != (CLIENT_ID, CLIENT_SECRET):
            raise GrantError("invalid_client")

    def authenticate(self, access_token: str | None = None) -> Login:
        """Check `access_token`, by default the request's bearer. Raises `AccessTokenError`."""
        access_token = access_token or get_bearer_token()
        if access_token is None:
            raise AccessTokenError("missing")
        token = self._tokens.get(access_token)
        if token is None:
            raise AccessTokenError("unknown")
        if token.state != "active":
            raise AccessTokenError(token.state)
        lifetime_seconds = self._policy.token_lifetime_seconds
        if lifetime_seconds is not None and time.time() > token.issued_at + lifetime_seconds:
            raise AccessTokenError("expired")
        return next(login for login in self._context.logins if login.id == token.login_id)

    def find_token(self, value: str | None) -> Token | None:
        """Look `value` up as an access token and as a refresh token."""
        tokens = self._tokens.values() if value else []
        return next(
            (item for item in tokens if value in (item.access_token, item.refresh_token)), None
        )

    def revoke_grant(self, token_value: str | None) -> None:
        """Revoke every token that descends from the same sign-in as `token_value`."""
        if token := self.find_token(token_value):
            grant = [item for item in self._tokens.values() if item.grant_id == token.grant_id]
            self._set_state(grant, "revoked")

    def revoke_tokens(self, login_id: str) -> None:
        self._set_state(self._list_tokens(login_id), "revoked")

    def expire_tokens(self, login_id: str) -> None:
        self._set_state(self._list_tokens(login_id), "expired")

    def _redeem_code(self) -> Token:
        code = self._codes.pop(request.values.get("code", ""))
        if code is None or request.values.get("redirect_uri") != code.redirect_uri:
            raise GrantError("invalid_grant")
        challenge = _compute_code_challenge(request.values.get("code_verifier", ""))
        if code.code_challenge not in (None, challenge):
            raise GrantError("invalid_grant")
        return self.issue_token(code.login_id, code.scope)

    def _redeem_refresh_token(self) -> Token:
        previous = self.find_token(request.values.get("refresh_token"))
        if previous is None or previous.refresh_token is None or previous.state == "revoked":
            raise GrantError("invalid_grant")
        if self._policy.refresh == "single_use":
            self._tokens.pop(previous.access_token)
        is_stable = self._policy.refresh == "stable"
        token = replace(
            previous,
            access_token=secrets.token_urlsafe(),
            refresh_token=previous.refresh_token if is_stable else secrets.token_urlsafe(),
            issued_at=time.time(),
            state="active",
        )
        self._tokens.put(token.access_token, token)
        return token

    def _list_tokens(self, login_id: str) -> list[Token]:
        return [token for token in self._tokens.values() if token.login_id == login_id]

    def _set_state(self, tokens: list[Token], state: TokenState) -> None:
        for token in tokens:
            if token.state != "revoked":
                self._tokens.put(token.access_token, replace(token, state=state))


def get_bearer_token() -> str | None:
    authorization = request.authorization
    return authorization.token if authorization and authorization.type == "bearer" else None


def _compute_code_challenge(code_verifier: str) -> str:
    digest = hashlib.sha256(code_verifier.encode()).digest()
    return base64.urlsafe_b64encode(digest).rstrip(b"=").decode()
