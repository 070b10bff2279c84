from pathlib import Path

from lightstack.connectors.capabilities import Capabilities, ServiceInfo
from lightstack.connectors.errors import (
    NotFoundError,
    RequestRejectedError,
    ServiceMisconfiguredError,
)
from lightstack.connectors.identity import (
    Credentials,
    LinkCallback,
    LinkRequest,
    RemoteAccount,
    RemoteIdentity,
)
from lightstack.connectors.instagram import parsers
from lightstack.connectors.meta.client import (
    MAX_PAGE_SIZE,
    GraphClient,
    MetaEndpoints,
    require_node_id,
)
from lightstack.connectors.oauth2 import OAuth2Flow, OAuth2Provider
from lightstack.connectors.protocols import ConnectorContext
from lightstack.connectors.queries import PageRequest, PhotoFilter
from lightstack.connectors.records import Page, Photo, PhotoDetails
from lightstack.connectors.required_account import require_account

PROFILE_FIELDS = "id,username,name,profile_picture_url"
POST_FIELDS = (
    "id,owner,media_type,media_url,permalink,timestamp,caption,children{id,media_type,media_url}"
)
DEFAULT_ENDPOINTS = MetaEndpoints(
    dialog_url="https://www.facebook.com/v27.0/dialog/oauth",
    graph_url="https://graph.facebook.com/v27.0",
)


class InstagramConnector(OAuth2Flow):
    """Uses the Instagram API with Unified Login, whose token belongs to a business portfolio."""

    info = ServiceInfo(
        service="instagram",
        name="Instagram",
        kind="social",
        capabilities=Capabilities(tabs=("photos",)),
        restriction="Needs a professional account in a Meta business portfolio.",
    )

    def __init__(
        self, context: ConnectorContext, endpoints: MetaEndpoints = DEFAULT_ENDPOINTS
    ) -> None:
        provider = OAuth2Provider(
            authorize_url=endpoints.dialog_url,
            token_url=endpoints.token_url,
            # The login configuration replaces `scope`.
            authorize_parameters={"config_id": context.config_id or "", "prompt": "login"},
            token_method="GET",
        )
        super().__init__(context, provider)
        self._endpoints = endpoints

    def start_link(self, callback_url: str) -> LinkRequest:
        if not self._context.config_id:
            raise ServiceMisconfiguredError(detail="INSTAGRAM_CONFIG_ID is not set")
        return super().start_link(callback_url)

    def finish_link(self, callback: LinkCallback) -> list[RemoteIdentity]:
        credentials = self.exchange_code(callback)
        client = self._create_client(credentials)
        body = client.get_json("me/assigned_instagram_accounts", fields="id", limit=MAX_PAGE_SIZE)
        account_ids = parsers.parse_account_ids(body)
        if not account_ids:
            raise RequestRejectedError(
                "No Instagram account was shared. Choose a professional account that belongs to"
                " a Meta business portfolio.",
                detail="assigned_instagram_accounts is empty",
            )
        return [
            parsers.parse_identity(client.get_json(account_id, fields=PROFILE_FIELDS), credentials)
            for account_id in account_ids
        ]

    def list_photos(
        self, account: RemoteAccount | None, photo_filter: PhotoFilter, page: PageRequest
    ) -> Page[Photo]:
        account = require_account(account)
        client = self._create_client(account.credentials)
        body = client.get_page(f"{account.remote_user_id}/media", page, fields=POST_FIELDS)
        return parsers.parse_photo_page(body, account)

    def get_photo(self, account: RemoteAccount | None, photo_id: str) -> PhotoDetails:
        account = require_account(account)
        post_id = require_node_id(photo_id.partition(parsers.CAROUSEL_ID_SEPARATOR)[0])
        post = self._create_client(account.credentials).get_json(post_id, fields=POST_FIELDS)
        # The portfolio's token also opens the posts of its other accounts.
        for photo in parsers.parse_post(post, account):
            if (photo.remote_id, photo.owner_remote_id) == (photo_id, account.remote_user_id):
                return PhotoDetails(photo=photo, download_url=photo.large_url)
        raise NotFoundError(detail="The post holds no such image of this account")

    def download_rendition(
        self, account: RemoteAccount, photo_id: str, max_edge: int | None, output_path: Path
    ) -> None:
        """Read the photo again for an unexpired URL of its only size."""
        url = self.get_photo(account, photo_id).photo.thumb_url
        self._create_client(account.credentials).download_image(url, output_path)

    def _create_client(self, credentials: Credentials) -> GraphClient:
        return GraphClient(self._context, self._endpoints, credentials)
