from lightstack.connectors.flickr.values import parse_flag
from lightstack.connectors.http import JsonObject
from lightstack.connectors.records import Privacy


def parse_privacy(flags: JsonObject) -> Privacy:
    if parse_flag(flags["ispublic"]):
        return "public"
    if parse_flag(flags["isfriend"]):
        return "friendsFamily" if parse_flag(flags["isfamily"]) else "friends"
    return "family" if parse_flag(flags["isfamily"]) else "private"


def format_privacy(privacy: Privacy) -> dict[str, str]:
    """Return all three flags, because Flickr fills in an omitted one from the account's default."""
    flags = {
        "is_public": privacy == "public",
        "is_friend": privacy in {"friends", "friendsFamily"},
        "is_family": privacy in {"family", "friendsFamily"},
    }
    return {name: str(int(value)) for name, value in flags.items()}
