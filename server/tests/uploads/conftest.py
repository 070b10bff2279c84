import pytest

from dev.simulators.control_client import ControlClient
from tests.support.api_client import AccountClient
from tests.support.upload_client import UploadClient


@pytest.fixture
def uploads(owner: AccountClient, flickr: ControlClient) -> UploadClient:
    """The primary Flickr login. Call counts start after its sign-in."""
    flickr.clear_call_counts()
    return UploadClient(owner)
