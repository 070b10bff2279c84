"""Facebook Login and the Graph API's photos and albums."""

from flask import request
from pydantic import JsonValue

from dev.simulators.base import Simulator, SimulatorContext
from dev.simulators.facebook.library import FacebookLibrary, build_library
from dev.simulators.meta.base import MetaSimulator
from dev.simulators.meta.graph import Node, build_missing_node_error, build_page, select_fields

# This login signs in but declines `user_photos`.
DECLINING_LOGIN_ID = "declined"


class FacebookSimulator(MetaSimulator):
    service_name = "Facebook"

    def __init__(self, context: SimulatorContext) -> None:
        super().__init__(context)
        self._libraries = {
            login.id: build_library(context, login, self.build_image_url)
            for login in context.logins
        }
        add_rule = self.blueprint.add_url_rule
        add_rule("/dialog/oauth", "sign_in", self.oauth.handle_sign_in, methods=["GET", "POST"])
        add_rule("/graph/oauth/access_token", "token", self._grant_token)
        add_rule("/graph/me", "get_user", self._get_user)
        add_rule("/graph/me/permissions", "list_permissions", self._list_permissions)
        add_rule("/graph/me/permissions", "revoke", self._revoke_permissions, methods=["DELETE"])
        add_rule("/graph/me/photos", "list_photos", self._list_photos)
        add_rule("/graph/me/albums", "list_albums", self._list_albums)
        add_rule("/graph/<node_id>", "get_node", self._get_node)
        add_rule("/graph/<album_id>/photos", "list_album_photos", self._list_album_photos)

    def _grant_token(self) -> dict[str, JsonValue]:
        if request.args.get("grant_type") != "fb_exchange_token":
            return {**self.oauth.format_token(self.oauth.grant_token()), "expires_in": 3600}
        self.oauth.authenticate_client()
        login = self.oauth.authenticate(request.args["fb_exchange_token"])
        return self.oauth.format_token(self.oauth.issue_token(login.id))

    def _get_user(self) -> Node:
        return select_fields(self._get_library().user)

    def _list_permissions(self) -> Node:
        status = "declined" if self.authenticate().id == DECLINING_LOGIN_ID else "granted"
        statuses = {"public_profile": "granted", "user_photos": status}
        return {"data": [{"permission": name, "status": item} for name, item in statuses.items()]}

    def _revoke_permissions(self) -> Node:
        self.revoke_tokens(self.authenticate().id)
        return {"success": True}

    def _list_photos(self) -> Node:
        """The default `type` is `tagged`, and nobody is tagged here."""
        photos = self._get_library().photos
        return build_page(photos if request.args.get("type") == "uploaded" else [])

    def _list_albums(self) -> Node:
        return build_page(self._get_library().albums)

    def _get_node(self, node_id: str) -> Node:
        library = self._get_library()
        for node in (*library.photos, *library.albums):
            if node["id"] == node_id:
                return select_fields(node)
        raise build_missing_node_error(node_id)

    def _list_album_photos(self, album_id: str) -> Node:
        photos = [item for item in self._get_library().photos if item["album"]["id"] == album_id]
        if not photos:
            raise build_missing_node_error(album_id)
        return build_page(photos)

    def _get_library(self) -> FacebookLibrary:
        return self._libraries[self.authenticate().id]


def create_simulator(context: SimulatorContext) -> Simulator:
    return FacebookSimulator(context)
