from collections.abc import Callable

from dev.simulators.control_client import ControlClient
from tests.support.api_client import LinkAccount, read_json
from tests.support.upload_client import UploadClient

LOCATION = {"lat": 10, "lon": 20}


def test_pin_moves_on_a_service_that_uploads_a_location_but_cannot_edit(
    link_account: LinkAccount, get_control: Callable[[str], ControlClient]
) -> None:
    account = link_account("smugmug")
    photo_id = UploadClient(account).upload(locationMode="manual")["photoId"]

    account.send("PATCH", f"/photos/{photo_id}/location", json=LOCATION)

    metadata = get_control("smugmug").list_uploads()[0].metadata
    assert {"lat": metadata["lat"], "lon": metadata["lon"]} == LOCATION


def test_pin_is_refused_on_a_service_without_locations(link_account: LinkAccount) -> None:
    response = link_account("dropbox").send("PATCH", "/photos/dropbox:1/location", json=LOCATION)

    assert read_json(response, 400)["code"] == "unsupported"
