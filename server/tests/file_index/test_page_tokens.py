from base64 import urlsafe_b64encode
from datetime import UTC, datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lightstack.connectors.errors import InvalidPageTokenError
from lightstack.file_index.page_tokens import format_page_token, parse_page_token

remote_ids = st.text(st.characters(codec="utf-8", exclude_characters="\0"), min_size=1)


@given(st.datetimes(timezones=st.just(UTC)), remote_ids)
def test_a_token_round_trips(modified_at: datetime, remote_id: str) -> None:
    assert parse_page_token(format_page_token(modified_at, remote_id)) == (modified_at, remote_id)


@pytest.mark.parametrize(
    "payload", [b"\xff", b"no-space", b"2026-01-01T00:00:00 id", b"2026-01-01T00:00:00+00:00 \0"]
)
def test_an_invalid_sort_key_is_refused(payload: bytes) -> None:
    with pytest.raises(InvalidPageTokenError):
        parse_page_token(urlsafe_b64encode(payload).decode())
