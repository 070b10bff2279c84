from dataclasses import dataclass

from lightstack.connectors.oauth1 import OAuth1Endpoints

OAUTH_ENDPOINTS = OAuth1Endpoints(
    request_token_url="https://www.flickr.com/services/oauth/request_token",
    authorize_url="https://www.flickr.com/services/oauth/authorize",
    access_token_url="https://www.flickr.com/services/oauth/access_token",
)


@dataclass(frozen=True, kw_only=True)
class FlickrEndpoints:
    rest_url: str = "https://api.flickr.com/services/rest/"
    upload_url: str = "https://up.flickr.com/services/upload/"
    oauth: OAuth1Endpoints = OAUTH_ENDPOINTS
    web_url: str = "https://www.flickr.com"
    image_url_template: str = "https://live.staticflickr.com/{server}/{id}_{secret}.jpg"
    icon_url_template: str = "https://farm{farm}.staticflickr.com/{server}/buddyicons/{nsid}.jpg"


REAL_ENDPOINTS = FlickrEndpoints()
