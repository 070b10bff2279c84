import hashlib
from io import BytesIO

import pytest
from PIL import Image

from dev.simulators.control import Settings as SimulatorSettings
from dev.simulators.control_client import ControlClient
from lightstack.config import Settings
from tests.support.api_client import AccountClient
from tests.support.image_files import KEYWORDS_XMP, build_exif, build_image
from tests.support.upload_client import UploadClient

GEOTAGGED_JPEG = build_image(exif=build_exif(location=(51.5, -0.1)))


def get_remote_field(flickr: ControlClient, name: str) -> object:
    (upload,) = flickr.list_uploads()
    return upload.metadata[name]


def test_original_bytes_arrive(uploads: UploadClient, flickr: ControlClient) -> None:
    uploads.upload(GEOTAGGED_JPEG)

    expected_sha256 = hashlib.sha256(GEOTAGGED_JPEG).hexdigest()
    assert [upload.sha256 for upload in flickr.list_uploads()] == [expected_sha256]


def test_finished_ticket_names_the_photo(uploads: UploadClient, flickr: ControlClient) -> None:
    ticket = uploads.upload()

    remote_id = get_remote_field(flickr, "remoteId")
    assert (ticket["remoteId"], ticket["photoId"]) == (remote_id, f"flickr:{remote_id}")


def test_upload_without_a_hash_comparison_is_not_verified(uploads: UploadClient) -> None:
    assert uploads.upload()["isVerified"] is False


def test_staged_file_is_removed(uploads: UploadClient, settings: Settings) -> None:
    uploads.upload(build_image("HEIF"))

    assert list(settings.upload_directory.iterdir()) == []


def test_cached_list_shows_the_new_photo(uploads: UploadClient, owner: AccountClient) -> None:
    owner.get_json("/photos", tab="photos")

    ticket = uploads.upload()

    assert owner.get_json("/photos", tab="photos")["items"][0]["id"] == ticket["photoId"]


@pytest.mark.parametrize("privacy", ["public", "friends", "family", "friendsFamily", "private"])
def test_privacy_is_applied(uploads: UploadClient, flickr: ControlClient, privacy: str) -> None:
    uploads.upload(privacy=privacy)

    assert get_remote_field(flickr, "privacy") == privacy


def test_photo_is_private_by_default(uploads: UploadClient, flickr: ControlClient) -> None:
    uploads.upload()

    assert get_remote_field(flickr, "privacy") == "private"


def test_unicode_name_and_title_round_trip(uploads: UploadClient, owner: AccountClient) -> None:
    name = "Größe 東京 📷 #1+50%.jpg"

    ticket = uploads.upload(fileName=name, title=name)

    assert owner.get_json(f"/photos/{ticket['photoId']}")["title"] == name


def test_untitled_photo_keeps_its_unicode_name(
    uploads: UploadClient, flickr: ControlClient
) -> None:
    uploads.upload(fileName="東京.jpg")

    assert get_remote_field(flickr, "title") == "東京"


def test_caption_stays_text(uploads: UploadClient, owner: AccountClient) -> None:
    caption = "Fish & chips <b>at 5</b>\nSecond line"

    ticket = uploads.upload(caption=caption)

    assert owner.get_json(f"/photos/{ticket['photoId']}")["caption"] == caption


@pytest.mark.parametrize(
    "tags",
    [[], ["New York", "São Paulo", "東京"], [f"tag{number}" for number in range(75)]],
    ids=["none", "spaces and accents", "the most allowed"],
)
def test_photo_ends_with_exactly_the_chosen_tags(
    uploads: UploadClient, flickr: ControlClient, tags: list[str]
) -> None:
    uploads.upload(tags=tags)

    assert get_remote_field(flickr, "tags") == tags


def test_keywords_in_the_file_are_kept(uploads: UploadClient, flickr: ControlClient) -> None:
    uploads.upload(build_image(xmp=KEYWORDS_XMP), tags=["dusk"])

    assert get_remote_field(flickr, "tags") == ["dusk", "Harbour"]


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        pytest.param(build_image(), "2026-05-01T10:00:00", id="capture without EXIF"),
        pytest.param(GEOTAGGED_JPEG, "2023-11-30T16:09:00", id="file with a date"),
    ],
)
def test_sent_date_only_fills_a_gap(
    uploads: UploadClient, flickr: ControlClient, content: bytes, expected: str
) -> None:
    uploads.upload(content, takenAt="2026-05-01T10:00:00")

    assert get_remote_field(flickr, "takenAt") == expected


@pytest.mark.filterwarnings("ignore::UserWarning")
def test_unreadable_exif_does_not_fail_the_upload(uploads: UploadClient) -> None:
    content = build_image(exif=b"Exif\x00\x00MM\x00*\x00\x00\x00\x08\xff\xffdamaged")

    assert uploads.upload(content)["state"] == "done"


def test_heic_named_as_jpeg_arrives_as_an_upright_jpeg(
    uploads: UploadClient, flickr: ControlClient
) -> None:
    ticket = uploads.upload(build_image("HEIF", exif=build_exif(orientation=6)))

    image = Image.open(BytesIO(flickr.download_upload(flickr.list_uploads()[0].id)))
    assert (image.format, image.size) == ("JPEG", (64, 96))
    assert ticket["notices"] == ["Flickr doesn't accept HEIC, so a JPEG copy was uploaded."]


def test_full_account_fails_with_a_clear_message(
    uploads: UploadClient, flickr: ControlClient, settings: Settings
) -> None:
    flickr.update_settings(SimulatorSettings(is_quota_full=True))

    ticket = uploads.upload()

    assert ticket["error"] == "This Flickr account has reached its upload limit."
    assert flickr.get_call_count("upload") == 1
    assert list(settings.upload_directory.iterdir()) == []
