"""The behaviour that every connector shares, checked through the API against its simulator."""

import pytest

from dev.simulators.logins import EMPTY_LOGIN_ID
from tests.support.libraries import Library, OpenLibrary


@pytest.fixture
def library(open_library: OpenLibrary, service: str) -> Library:
    return open_library(service)


@pytest.fixture
def empty_library(open_library: OpenLibrary, service: str) -> Library:
    return open_library(service, EMPTY_LOGIN_ID)
