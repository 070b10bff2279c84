"""The Instagram API with Unified Login. A login stands for a business portfolio."""

from flask import abort, request
from flask.typing import ResponseReturnValue
from pydantic import JsonValue

from dev.simulators.base import Simulator, SimulatorContext
from dev.simulators.instagram.library import InstagramAccount, build_accounts
from dev.simulators.logins import EMPTY_LOGIN_ID, PRIMARY_LOGIN_ID, SECONDARY_LOGIN_ID
from dev.simulators.meta.base import MetaSimulator
from dev.simulators.meta.graph import Node, build_missing_node_error, build_page, select_fields

CONFIG_ID = "simulator-config-id"
USERNAMES_BY_LOGIN = {
    PRIMARY_LOGIN_ID: ["fieldnotes"],
    SECONDARY_LOGIN_ID: ["studio"],
    EMPTY_LOGIN_ID: ["emptyaccount"],
    "portfolio": ["fieldnotes", "studio"],
    "personal": [],
}


class InstagramSimulator(MetaSimulator):
    service_name = "Instagram"

    def __init__(self, context: SimulatorContext) -> None:
        super().__init__(context)
        self._accounts = build_accounts(context, self.build_image_url)
        add_rule = self.blueprint.add_url_rule
        add_rule("/dialog/oauth", "sign_in", self._handle_sign_in, methods=["GET", "POST"])
        add_rule("/graph/oauth/access_token", "token", self._grant_token)
        add_rule("/graph/me/assigned_instagram_accounts", "list_accounts", self._list_accounts)
        add_rule("/graph/<node_id>", "get_node", self._get_node)
        add_rule("/graph/<account_id>/media", "list_media", self._list_media)

    def _handle_sign_in(self) -> ResponseReturnValue:
        if request.args.get("config_id") != CONFIG_ID or "scope" in request.args:
            abort(400, "Unified Login takes a known config_id and no scope")
        return self.oauth.handle_sign_in()

    def _grant_token(self) -> dict[str, JsonValue]:
        return self.oauth.format_token(self.oauth.grant_token())

    def _list_accounts(self) -> Node:
        return build_page([account.profile for account in self._get_assigned_accounts()])

    def _get_node(self, node_id: str) -> Node:
        for account in self._get_assigned_accounts():
            for node in (account.profile, *account.posts):
                if node["id"] == node_id:
                    return select_fields(node)
        raise build_missing_node_error(node_id)

    def _list_media(self, account_id: str) -> Node:
        for account in self._get_assigned_accounts():
            if account.profile["id"] == account_id:
                return build_page(account.posts)
        raise build_missing_node_error(account_id)

    def _get_assigned_accounts(self) -> list[InstagramAccount]:
        return [self._accounts[name] for name in USERNAMES_BY_LOGIN[self.authenticate().id]]


def create_simulator(context: SimulatorContext) -> Simulator:
    return InstagramSimulator(context)
