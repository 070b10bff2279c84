import pytest

from lightstack.connectors.storage import RemoteFile
from lightstack.database import get_current_time
from lightstack.file_index.sync_state import store_changes
from tests.support.image_files import build_image
from tests.support.libraries import Library


def test_a_macos_metadata_file_is_not_a_photo(library: Library) -> None:
    library.files.write_file("/coast.jpg", build_image())
    library.files.write_file("/._coast.jpg", b"AppleDouble")

    assert library.list_titles() == ["coast"]


@pytest.mark.parametrize("title", ["Party 12/05/2020", "2026.01.31 dusk", "東京"])
def test_the_title_is_the_name_without_its_extension(library: Library, title: str) -> None:
    file = RemoteFile(
        remote_id="1",
        directory_id="root",
        name=f"{title}.JPG",
        version="1",
        modified_at=get_current_time(),
    )
    with library.app.app_context():
        store_changes(library.account.id, [file])

    assert [photo["title"] for photo in library.list_all("/photos", tab="photos")] == [title]
