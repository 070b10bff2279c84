"""What the browser sheet receives when a service redirects back."""

from collections.abc import Mapping
from http import HTTPStatus
from urllib.parse import urlencode

import structlog
from flask import make_response, redirect, render_template
from werkzeug import Response

from lightstack.accounts.linking import claim_pending_link, exchange_callback
from lightstack.config import APP_RETURN_URL
from lightstack.connectors.errors import ConnectorError, LinkDeniedError

logger = structlog.get_logger()

CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'"


def build_callback_response(lookup_key: str, parameters: Mapping[str, str]) -> Response:
    if not lookup_key and parameters.get("error") == "access_denied":
        # Meta can omit `state` after a denial.
        return redirect(f"{APP_RETURN_URL}?error=access_denied")
    pending_link = claim_pending_link(lookup_key)
    if pending_link is None:
        return _render_page("link_expired.html", HTTPStatus.BAD_REQUEST)

    def build_return_url(**query: str) -> str:
        return f"{pending_link.return_url}?{urlencode(query)}"

    try:
        choices = exchange_callback(pending_link, parameters)
    except LinkDeniedError:
        return redirect(build_return_url(error="access_denied"))
    except ConnectorError as error:
        logger.warning("link_failed", service=pending_link.service, detail=error.detail)
        return redirect(build_return_url(error="link_failed", message=error.message))
    options = [
        (choice.display_name, build_return_url(authorizationCode=choice.authorization_code))
        for choice in choices
    ]
    if len(options) == 1:
        return redirect(options[0][1])
    cancel_url = build_return_url(error="access_denied")
    return _render_page(
        "choose_account.html", HTTPStatus.OK, options=options, cancel_url=cancel_url
    )


def _render_page(template_name: str, status: HTTPStatus, **context: object) -> Response:
    response = make_response(render_template(template_name, **context), status)
    response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    response.headers["Referrer-Policy"] = "no-referrer"
    return response
