import pytest

from dev.simulators.logins import EMPTY_LOGIN_ID
from tests.support.libraries import Library, OpenLibrary


@pytest.fixture
def library(open_library: OpenLibrary) -> Library:
    """An empty Dropbox account. `tests/contract` covers what differs between the services."""
    return open_library("dropbox", EMPTY_LOGIN_ID)
