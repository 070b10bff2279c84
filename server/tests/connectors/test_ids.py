from urllib.parse import quote

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lightstack.connectors.errors import NotFoundError
from lightstack.connectors.ids import format_id, parse_id

remote_ids = st.text(st.characters(codec="utf-8", exclude_characters="\0"), min_size=1)


@given(remote_ids)
def test_remote_id_survives_a_round_trip(remote_id: str) -> None:
    assert parse_id("box", format_id("box", remote_id)) == remote_id


@given(remote_ids)
def test_id_needs_no_escaping_in_a_path(remote_id: str) -> None:
    api_id = format_id("box", remote_id)

    assert quote(api_id, safe=":@") == api_id


@pytest.mark.parametrize("api_id", ["", "1", "box:", "flickr:1", "box:a/b", "box:~0", "box:~00"])
def test_foreign_or_malformed_id_is_not_found(api_id: str) -> None:
    with pytest.raises(NotFoundError):
        parse_id("box", api_id)
