import click
from flask import request
from flask_jwt_extended import create_access_token
from flask_smorest import Blueprint
from werkzeug import Response

from lightstack.accounts import linking, schemas
from lightstack.accounts.auth import get_token_account_id, require_account
from lightstack.accounts.callback_pages import build_callback_response
from lightstack.accounts.encryption import rotate_credentials
from lightstack.accounts.lifecycle import remove_account
from lightstack.accounts.snapshot import AccountSnapshot, load_account
from lightstack.connectors.capabilities import Service
from lightstack.errors import UnauthorizedError
from lightstack.json_parser import StrictJsonParser
from lightstack.schemas import AccountQuerySchema, OptionalAccountQuerySchema

blueprint = Blueprint("accounts", __name__, template_folder="templates")
blueprint.ARGUMENTS_PARSER = StrictJsonParser()

HTML_RESPONSE = {"schema": {"type": "string"}, "content_type": "text/html"}


@blueprint.post("/accounts/link/start")
@blueprint.arguments(OptionalAccountQuerySchema, location="query")
@blueprint.arguments(schemas.LinkStartRequestSchema, as_kwargs=True)
@blueprint.response(200, schemas.LinkStartSchema)
def start_link(_query: object, service: Service, return_url: str) -> linking.StartedLink:
    """Start a sign-in. Any bearer token of this installation adds the account to its user."""
    return linking.start_link(service, return_url, _find_user_id())


@blueprint.get(linking.CALLBACK_PATH)
@blueprint.arguments(schemas.LinkCallbackQuerySchema, location="query", as_kwargs=True)
@blueprint.response(302, description="To `returnUrl`, with `authorizationCode` or `error`.")
@blueprint.alt_response(200, description="Asks which account to link.", **HTML_RESPONSE)
@blueprint.alt_response(400, description="The sign-in has expired.", **HTML_RESPONSE)
def handle_link_callback(state: str = "", oauth_token: str = "") -> Response:
    """Receive the service's redirect."""
    return build_callback_response(state or oauth_token, request.args.to_dict())


@blueprint.post("/accounts/link/complete")
@blueprint.arguments(OptionalAccountQuerySchema, location="query")
@blueprint.arguments(schemas.LinkCompleteRequestSchema, as_kwargs=True)
@blueprint.response(200, schemas.LinkResultSchema)
def complete_link(_query: object, authorization_code: str, link_secret: str) -> dict[str, object]:
    """Create or repair the account, and issue its session token."""
    saved_account = linking.complete_link(authorization_code, link_secret, _find_user_id())
    return {
        "account": load_account(saved_account.account_id),
        "session_token": create_access_token(saved_account.account_id),
        "already_linked": saved_account.was_already_linked,
    }


@blueprint.get("/accounts")
@blueprint.arguments(AccountQuerySchema, location="query")
@blueprint.response(200, schemas.AccountListSchema)
def list_accounts(_query: object) -> dict[str, list[AccountSnapshot]]:
    """List the accounts that the bearer token opens, which is exactly one."""
    return {"items": [require_account(allow_inactive=True)]}


@blueprint.delete("/accounts/<id>")
@blueprint.arguments(OptionalAccountQuerySchema, location="query")
@blueprint.response(204)
def delete_account(_query: object, id: str) -> None:
    """Remove the account. Repeating the request succeeds, so a lost response is harmless."""
    if get_token_account_id() != id:
        raise UnauthorizedError("The bearer token does not open the account in the path")
    if account := load_account(id):
        remove_account(account)


@blueprint.cli.command("rotate-keys")
def rotate_keys() -> None:
    """Encrypt all service tokens with the first key of TOKEN_ENCRYPTION_KEYS."""
    click.echo(f"Encrypted the tokens of {rotate_credentials()} accounts.")


def _find_user_id() -> str | None:
    """A token of a removed account is ignored, so that it cannot block a new sign-in."""
    account_id = get_token_account_id()
    account = load_account(account_id) if account_id else None
    return account.user_id if account else None
