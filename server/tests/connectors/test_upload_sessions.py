import pytest

from dev.simulators.control import Fault
from tests.support.image_files import build_image
from tests.support.libraries import OpenLibrary

# Above Box's minimum for an upload session.
LARGE_PHOTO = build_image() + bytes(21 * 1024 * 1024)


@pytest.mark.parametrize(
    ("service", "operation"),
    [
        ("box", "upload_chunk"),
        ("google_drive", "upload"),
        ("nextcloud", "upload_chunk"),
        ("onedrive", "upload"),
    ],
)
def test_a_missing_session_is_started_again(
    open_library: OpenLibrary, service: str, operation: str
) -> None:
    library = open_library(service)
    library.control.add_fault(Fault(kind="status", status=404, operation=operation))

    assert library.upload(LARGE_PHOTO)["state"] == "done"
