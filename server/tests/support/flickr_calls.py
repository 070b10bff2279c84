"""Unsigned calls to the Flickr simulator."""

from dev.simulators.logins import CLIENT_ID

REST_PATH = "/flickr/services/rest/"


def build_guest_query(method: str, **arguments: str | int) -> dict[str, str | int]:
    return {
        "method": method,
        "api_key": CLIENT_ID,
        "format": "json",
        "nojsoncallback": 1,
        **arguments,
    }
