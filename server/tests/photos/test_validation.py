import pytest
from flask.testing import FlaskClient
from hypothesis import given
from hypothesis import strategies as st

from lightstack.photos.validation import normalise_tags
from tests.support import flickr_library as library
from tests.support.api_client import AccountClient, read_json

PHOTO_PATH = f"/photos/{library.OWN_PHOTO}"


@pytest.mark.parametrize(
    ("path", "field_name"),
    [
        ("/photos?tab=unknown", "tab"),
        ("/photos?tab=explore&per_page=0", "per_page"),
        ("/photos?tab=explore&per_page=501", "per_page"),
        ("/photos?tab=explore&page=0", "page"),
        ("/photos?tab=explore&page=next", "page"),
        ("/photos?tab=explore&page=²", "page"),
        ("/photos?tab=explore&refresh=maybe", "refresh"),
        ("/photos?added_before=yesterday", "added_before"),
        ("/search", "q"),
        ("/search?q=%20", "q"),
        ("/search?q=%00", "q"),
        (f"/search?q={'x' * 256}", "q"),
        ("/search?lat=1", "lon"),
        ("/search?lat=91&lon=0", "lat"),
        ("/search?lat=nan&lon=0", "lat"),
        ("/search?lat=0&lon=-181", "lon"),
        ("/search?lat=1&lon=1&radius=33", "radius"),
    ],
)
def test_bad_parameter_is_named(client: FlaskClient, path: str, field_name: str) -> None:
    error = read_json(client.get(path), 422)

    assert (error["code"], list(error["fieldErrors"])) == ("validation_failed", [field_name])


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("title", "x" * 256),
        ("title", "\ud800"),
        ("title", None),
        ("caption", "x" * 10_001),
        ("tags", ["x" * 65]),
        ("tags", [str(number) for number in range(76)]),
        ("privacy", "secret"),
        ("privacy", "unlisted"),
        ("location", {"lat": 91, "lon": 0}),
        ("location", {"lat": 0}),
        ("newAlbumTitles", [""]),
        ("unknownField", 1),
    ],
    ids=lambda value: ascii(value)[:20],
)
def test_bad_edit_field_is_named(owner: AccountClient, field_name: str, value: object) -> None:
    error = read_json(owner.send("PATCH", PHOTO_PATH, json={field_name: value}), 422)

    assert list(error["fieldErrors"]) == [field_name]


def test_values_at_the_limits_are_saved(owner: AccountClient) -> None:
    changes = {"title": "x" * 255, "tags": [f"{number:064}" for number in range(75)]}

    result = read_json(owner.send("PATCH", PHOTO_PATH, json=changes))

    assert {name: result["photo"][name] for name in changes} == changes


def test_body_above_one_megabyte_is_refused(owner: AccountClient) -> None:
    response = owner.send("PATCH", PHOTO_PATH, json={"caption": "x" * 1024 * 1024})

    assert read_json(response, 413)["code"] == "too_large"


def test_body_of_another_type_is_refused(owner: AccountClient) -> None:
    response = owner.send("PATCH", PHOTO_PATH, data='{"title": "Dusk"}', content_type="text/plain")

    assert response.status_code == 415


@pytest.mark.parametrize(
    "body", ["{", "[" * 100_000, "9" * 5000], ids=["truncated", "deeply_nested", "huge_number"]
)
def test_malformed_json_is_refused(owner: AccountClient, body: str) -> None:
    response = owner.send("PATCH", PHOTO_PATH, data=body, content_type="application/json")

    assert read_json(response, 422)["fieldErrors"] == {"json": ["Invalid JSON body."]}


@given(st.lists(st.text()))
def test_normalising_tags_twice_changes_nothing(tags: list[str]) -> None:
    assert normalise_tags(normalise_tags(tags)) == normalise_tags(tags)
