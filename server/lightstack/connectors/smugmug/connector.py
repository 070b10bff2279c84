from pathlib import Path

from lightstack.connectors.capabilities import Capabilities, ServiceInfo, UploadCapabilities
from lightstack.connectors.identity import LinkCallback, LinkRequest, RemoteAccount, RemoteIdentity
from lightstack.connectors.oauth1 import OAuth1Flow
from lightstack.connectors.protocols import ConnectorContext
from lightstack.connectors.queries import PageRequest, PhotoFilter
from lightstack.connectors.records import Album, Page, Photo, PhotoDetails
from lightstack.connectors.required_account import require_account
from lightstack.connectors.smugmug import image_parsers, parsers
from lightstack.connectors.smugmug.client import SmugMugEndpoints, build_album_uri, build_image_uri
from lightstack.connectors.smugmug.upload import SmugMugUploader
from lightstack.images.formats import GIF, HEIC, JPEG, PNG

AUTHORIZE_PARAMETERS = {"Access": "Full", "Permissions": "Modify", "showSignUpButton": "false"}
DEFAULT_ENDPOINTS = SmugMugEndpoints()


class SmugMugConnector(SmugMugUploader):
    info = ServiceInfo(
        service="smugmug",
        name="SmugMug",
        kind="photo_sharing",
        capabilities=Capabilities(
            tabs=("photos", "albums"),
            upload=UploadCapabilities(
                fields=("title", "caption", "tags", "location"),
                destination="album",
                accepted_types=tuple(item.mime_type for item in (JPEG, PNG, GIF, HEIC)),
            ),
        ),
        restriction="Each photo takes the privacy of its album.",
    )

    def __init__(
        self, context: ConnectorContext, endpoints: SmugMugEndpoints = DEFAULT_ENDPOINTS
    ) -> None:
        super().__init__(context, endpoints)
        self._flow = OAuth1Flow(context, endpoints.oauth)

    def start_link(self, callback_url: str) -> LinkRequest:
        return self._flow.start_link(callback_url, AUTHORIZE_PARAMETERS)

    def finish_link(self, callback: LinkCallback) -> list[RemoteIdentity]:
        credentials = self._flow.exchange_verifier(callback)
        body = self._create_client(credentials).get_json("/api/v2!authuser")
        return [parsers.parse_identity(body, credentials)]

    def list_photos(
        self, account: RemoteAccount | None, photo_filter: PhotoFilter, page: PageRequest
    ) -> Page[Photo]:
        account = require_account(account)
        uri = f"/api/v2/user/{account.remote_user_id}!recentimages"
        body = self._create_client(account.credentials).get_page(uri, page, expand="ImageAlbum")
        return image_parsers.parse_photo_page(body, account)

    def get_photo(self, account: RemoteAccount | None, photo_id: str) -> PhotoDetails:
        account = require_account(account)
        client = self._create_client(account.credentials)
        body = client.get_json(build_image_uri(photo_id), _expand="ImageAlbum,ImageMetadata")
        return image_parsers.parse_photo_details(body, account)

    def list_albums(
        self, account: RemoteAccount | None, owner_id: str | None, page: PageRequest
    ) -> Page[Album]:
        account = require_account(account)
        uri = f"/api/v2/user/{account.remote_user_id}!albums"
        body = self._create_client(account.credentials).get_page(uri, page, expand="HighlightImage")
        return image_parsers.parse_album_page(body, account)

    def get_album(self, account: RemoteAccount | None, album_id: str) -> Album:
        account = require_account(account)
        client = self._create_client(account.credentials)
        body = client.get_json(build_album_uri(album_id), _expand="HighlightImage")
        return image_parsers.parse_album(body, account)

    def list_album_photos(
        self, account: RemoteAccount | None, album_id: str, page: PageRequest
    ) -> Page[Photo]:
        account = require_account(account)
        uri = f"{build_album_uri(album_id)}!images"
        body = self._create_client(account.credentials).get_page(uri, page, expand="Album")
        return image_parsers.parse_photo_page(body, account)

    def download_rendition(
        self, account: RemoteAccount, photo_id: str, max_edge: int | None, output_path: Path
    ) -> None:
        """A size's URL contains a token of its own, so it has to be looked up."""
        client, uri = self._create_client(account.credentials), build_image_uri(photo_id)
        if max_edge is None:
            url = parsers.parse_original_url(client.get_json(uri))
        else:
            size_details = parsers.get_object(client.get_json(f"{uri}!sizedetails"))
            url = parsers.select_image_url(size_details, max_edge)
        client.download_image(url, output_path)
