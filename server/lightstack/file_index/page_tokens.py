"""Keyset page tokens: the sort key of the previous page's last file."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import datetime

from lightstack.connectors.errors import InvalidPageTokenError

SortKey = tuple[datetime, str]


def format_page_token(modified_at: datetime, remote_id: str) -> str:
    return urlsafe_b64encode(f"{modified_at.isoformat()} {remote_id}".encode()).decode()


def parse_page_token(token: str) -> SortKey:
    try:
        timestamp, remote_id = urlsafe_b64decode(token).decode().split(" ", 1)
        modified_at = datetime.fromisoformat(timestamp)
    except ValueError as error:
        raise InvalidPageTokenError(detail="page is not a file index token") from error
    if modified_at.tzinfo is None or "\0" in remote_id:
        raise InvalidPageTokenError(detail="page holds an invalid sort key")
    return modified_at, remote_id
