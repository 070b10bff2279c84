from lightstack.connectors.capabilities import Capabilities, ServiceInfo, UploadCapabilities
from lightstack.connectors.flickr import values
from lightstack.connectors.flickr.client import FlickrClient
from lightstack.connectors.flickr.collection_parsers import parse_person
from lightstack.connectors.flickr.collections import FlickrCollections
from lightstack.connectors.flickr.editing import FlickrEditing
from lightstack.connectors.flickr.endpoints import REAL_ENDPOINTS, FlickrEndpoints
from lightstack.connectors.flickr.photos import FlickrPhotos
from lightstack.connectors.flickr.upload import FlickrUploading
from lightstack.connectors.http import translate_parse_errors
from lightstack.connectors.identity import LinkCallback, LinkRequest, RemoteAccount, RemoteIdentity
from lightstack.connectors.oauth1 import OAuth1Flow
from lightstack.connectors.protocols import ConnectorContext

FREE_NON_PUBLIC_PHOTO_LIMIT = 50
# Calls made during a sign-in count against this id, since the account does not exist yet.
SIGN_IN_ACCOUNT_ID = "sign-in"


class FlickrConnector(FlickrPhotos, FlickrCollections, FlickrEditing, FlickrUploading):
    info = ServiceInfo(
        service="flickr",
        name="Flickr",
        kind="photo_sharing",
        capabilities=Capabilities(
            tabs=("photos", "albums", "favourites", "contacts", "groups"),
            public_browsing=True,
            search=True,
            edit=True,
            favourite=True,
            month_jump=True,
            upload=UploadCapabilities(
                fields=("title", "caption", "tags", "albums", "groups", "location", "privacy"),
                destination="none",
                accepted_types=("image/jpeg", "image/png", "image/gif", "image/tiff", "image/bmp"),
                converts_heic=True,
            ),
        ),
    )

    def __init__(
        self, context: ConnectorContext, endpoints: FlickrEndpoints = REAL_ENDPOINTS
    ) -> None:
        self.client = FlickrClient(context, endpoints)
        self._oauth_flow = OAuth1Flow(context, endpoints.oauth)

    def start_link(self, callback_url: str) -> LinkRequest:
        return self._oauth_flow.start_link(callback_url, {"perms": "write"})

    @translate_parse_errors()
    def finish_link(self, callback: LinkCallback) -> list[RemoteIdentity]:
        credentials = self._oauth_flow.exchange_verifier(callback)
        account = RemoteAccount(
            account_id=SIGN_IN_ACCOUNT_ID,
            remote_user_id="",
            display_name="",
            credentials=credentials,
        )
        user_id = self.client.read("test.login", account)["user"]["id"]
        body = self.client.read("people.getInfo", account, user_id=user_id)
        person = parse_person(body, self.client.endpoints)
        is_pro = values.parse_flag(body["person"].get("ispro"))
        identity = RemoteIdentity(
            remote_user_id=person.remote_id,
            display_name=person.name,
            credentials=credentials,
            avatar_url=person.avatar_url,
            first_added_at=values.parse_timestamp(body["person"]["photos"].get("firstdate")),
            non_public_photo_limit=None if is_pro else FREE_NON_PUBLIC_PHOTO_LIMIT,
        )
        return [identity]
