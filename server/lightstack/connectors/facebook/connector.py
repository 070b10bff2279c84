from pathlib import Path

from lightstack.connectors.capabilities import Capabilities, ServiceInfo
from lightstack.connectors.errors import NotFoundError, RequestRejectedError
from lightstack.connectors.facebook import parsers
from lightstack.connectors.identity import (
    Credentials,
    LinkCallback,
    RemoteAccount,
    RemoteIdentity,
)
from lightstack.connectors.meta.client import GraphClient, MetaEndpoints, require_node_id
from lightstack.connectors.oauth2 import OAuth2Flow, OAuth2Provider
from lightstack.connectors.protocols import ConnectorContext
from lightstack.connectors.queries import PageRequest, PhotoFilter
from lightstack.connectors.records import Album, Page, Photo, PhotoDetails
from lightstack.connectors.required_account import require_account

PHOTOS_PERMISSION = "user_photos"
PHOTO_FIELDS = "id,name,from,created_time,width,height,images,link,place,album{id,name,privacy}"
ALBUM_FIELDS = "id,name,from,count,link,privacy,cover_photo{images}"
DEFAULT_ENDPOINTS = MetaEndpoints(
    dialog_url="https://www.facebook.com/v26.0/dialog/oauth",
    graph_url="https://graph.facebook.com/v26.0",
)


class FacebookConnector(OAuth2Flow):
    info = ServiceInfo(
        service="facebook",
        name="Facebook",
        kind="social",
        capabilities=Capabilities(tabs=("photos", "albums")),
        restriction="Facebook asks you to sign in again every 60 days.",
    )

    def __init__(
        self, context: ConnectorContext, endpoints: MetaEndpoints = DEFAULT_ENDPOINTS
    ) -> None:
        provider = OAuth2Provider(
            authorize_url=endpoints.dialog_url,
            token_url=endpoints.token_url,
            scope=PHOTOS_PERMISSION,
            # Without this, Facebook never asks again for a permission that was once declined.
            authorize_parameters={"auth_type": "rerequest"},
            token_method="GET",
        )
        super().__init__(context, provider)
        self._endpoints = endpoints

    def finish_link(self, callback: LinkCallback) -> list[RemoteIdentity]:
        short_lived = self.exchange_code(callback)
        credentials = self.exchange_grant(
            "fb_exchange_token", fb_exchange_token=short_lived.access_token
        )
        client = self._create_client(credentials)
        permissions = parsers.parse_granted_permissions(client.get_json("me/permissions"))
        if PHOTOS_PERMISSION not in permissions:
            raise RequestRejectedError(
                "Lightstack needs to see your photos. Sign in again and allow access to them.",
                detail=f"{PHOTOS_PERMISSION} was not granted",
            )
        return [parsers.parse_identity(client.get_json("me", fields="id,name"), credentials)]

    def revoke_grant(self, account: RemoteAccount) -> None:
        self._create_client(account.credentials).delete_node("me/permissions")

    def list_photos(
        self, account: RemoteAccount | None, photo_filter: PhotoFilter, page: PageRequest
    ) -> Page[Photo]:
        account = require_account(account)
        # The default `type` lists the photos in which the user is tagged.
        body = self._create_client(account.credentials).get_page(
            "me/photos", page, type="uploaded", fields=PHOTO_FIELDS
        )
        return parsers.parse_photo_page(body, account)

    def get_photo(self, account: RemoteAccount | None, photo_id: str) -> PhotoDetails:
        account = require_account(account)
        client = self._create_client(account.credentials)
        body = client.get_json(require_node_id(photo_id), fields=PHOTO_FIELDS)
        details = parsers.parse_photo_details(body, account)
        if details.photo.owner_remote_id != account.remote_user_id:
            raise NotFoundError(detail="The photo belongs to another user")
        return details

    def list_albums(
        self, account: RemoteAccount | None, owner_id: str | None, page: PageRequest
    ) -> Page[Album]:
        account = require_account(account)
        client = self._create_client(account.credentials)
        return parsers.parse_album_page(
            client.get_page("me/albums", page, fields=ALBUM_FIELDS), account
        )

    def get_album(self, account: RemoteAccount | None, album_id: str) -> Album:
        account = require_account(account)
        client = self._create_client(account.credentials)
        body = client.get_json(require_node_id(album_id), fields=ALBUM_FIELDS)
        return parsers.parse_album(body, account)

    def list_album_photos(
        self, account: RemoteAccount | None, album_id: str, page: PageRequest
    ) -> Page[Photo]:
        account = require_account(account)
        client = self._create_client(account.credentials)
        body = client.get_page(f"{require_node_id(album_id)}/photos", page, fields=PHOTO_FIELDS)
        return parsers.parse_photo_page(body, account)

    def download_rendition(
        self, account: RemoteAccount, photo_id: str, max_edge: int | None, output_path: Path
    ) -> None:
        """Read the photo again for an unexpired URL of its largest size."""
        url = self.get_photo(account, photo_id).photo.renditions[-1].url
        self._create_client(account.credentials).download_image(url, output_path)

    def _create_client(self, credentials: Credentials) -> GraphClient:
        return GraphClient(self._context, self._endpoints, credentials)
