"""A linked account of any service, together with the controls of its simulator."""

from collections.abc import Callable
from dataclasses import dataclass
from io import BytesIO
from typing import Any, Protocol

import httpx2
import pytest
from flask import Flask
from PIL import Image
from werkzeug.test import TestResponse

from dev.simulators.control_client import ControlClient
from dev.simulators.logins import PRIMARY_LOGIN_ID
from dev.simulators.storage.control_client import FileControlClient
from tests.support.api_client import AccountClient, LinkAccount, read_json
from tests.support.task_queue import run_queued_tasks
from tests.support.upload_client import UploadClient, run_all_attempts, run_due_attempts

Record = dict[str, Any]


@dataclass(frozen=True)
class Library:
    """`files` works for storage services only."""

    app: Flask
    account: AccountClient
    login_id: str
    control: ControlClient
    files: FileControlClient
    http_client: httpx2.Client

    def refresh(self) -> TestResponse:
        """Pull to refresh, let any sync that this starts finish, and return the first page."""
        response = self.account.get("/photos", tab="photos", refresh="true")
        if response.status_code != 200 or not read_json(response)["isSyncing"]:
            return response
        run_queued_tasks(self.app)
        return self.account.get("/photos", tab="photos")

    def list_all(self, path: str, **query: Any) -> list[Record]:
        items, page_token = [], "1"
        while page_token is not None:
            page = self.account.get_json(path, page=page_token, **query)
            items += page["items"]
            page_token = page["nextPageToken"]
        return items

    def list_photos(self, per_page: int = 500) -> list[Record]:
        read_json(self.refresh())
        return self.list_all("/photos", tab="photos", per_page=per_page)

    def list_titles(self) -> list[str]:
        return sorted(photo["title"] for photo in self.list_photos())

    def list_albums(self) -> list[Record]:
        read_json(self.refresh())
        return self.list_all("/albums")

    def get_details(self, photo_id: str) -> Record:
        return dict(self.account.get_json(f"/photos/{photo_id}"))

    def get_status(self) -> str:
        accounts = self.account.get_json("/accounts")["items"]
        return str(next(item["status"] for item in accounts if item["id"] == self.account.id))

    def download(self, url: str) -> bytes:
        """Send the bearer token to our own server only, as the app does."""
        if not url.startswith("/"):
            return self.http_client.get(url).raise_for_status().content
        with self.account.get(url) as response:
            assert response.status_code == 200, response.text
            return response.data

    def download_image(self, url: str) -> Image.Image:
        return Image.open(BytesIO(self.download(url)))

    def upload(self, content: bytes, name: str = "photo.jpg", **fields: object) -> Record:
        """Return the ticket after every attempt."""
        return dict(UploadClient(self.account).upload(content, fileName=name, **fields))

    def attempt_upload(self, content: bytes) -> Record:
        """Return the ticket after the first attempt."""
        uploads = UploadClient(self.account)
        ticket = uploads.submit(content)
        run_due_attempts(self.app)
        return dict(uploads.get_ticket(ticket))

    def finish_upload(self, ticket: Record) -> Record:
        run_all_attempts(self.app)
        return dict(UploadClient(self.account).get_ticket(ticket["ticket"]))


class OpenLibrary(Protocol):
    def __call__(self, service: str, login_id: str = PRIMARY_LOGIN_ID) -> Library: ...


@pytest.fixture
def open_library(
    app: Flask,
    link_account: LinkAccount,
    get_control: Callable[[str], ControlClient],
    http_client: httpx2.Client,
    simulator_url: str,
) -> OpenLibrary:
    """Each call links the login on a new device."""

    def link_library(service: str, login_id: str = PRIMARY_LOGIN_ID) -> Library:
        account, control = link_account(service, login_id), get_control(service)
        control.clear_call_counts()
        files = FileControlClient(http_client, simulator_url, service, login_id)
        return Library(app, account, login_id, control, files, http_client)

    return link_library
