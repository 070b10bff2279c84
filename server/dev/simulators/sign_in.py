"""The sign-in page that every simulator shows. Its form posts to the page's own URL."""

from urllib.parse import urlencode, urlsplit

from flask import abort, redirect, render_template, request
from werkzeug import Response

from dev.simulators.logins import Login


def render_sign_in_page(service_name: str, logins: list[Login]) -> str:
    return render_template("sign_in.html", service_name=service_name, logins=logins)


def get_submitted_login(logins: list[Login]) -> Login | None:
    """Return the login whose button was pressed, or None for Cancel."""
    if "cancel" in request.form:
        return None
    login_id = request.form["login"]
    logins_by_id = {login.id: login for login in logins}
    if login_id not in logins_by_id:
        abort(400, f"Unknown login {login_id!r}")
    return logins_by_id[login_id]


def redirect_to_callback(callback_url: str, parameters: dict[str, str]) -> Response:
    separator = "&" if urlsplit(callback_url).query else "?"
    return redirect(f"{callback_url}{separator}{urlencode(parameters)}")
