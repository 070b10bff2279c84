"""Sends uploads over HTTP and reads their tickets."""

import uuid
from collections.abc import Mapping

import httpx2

from dev.production.processes import wait_until


def post_upload(
    client: httpx2.Client,
    content: bytes,
    ticket: str | None = None,
    fields: Mapping[str, str] | None = None,
) -> httpx2.Response:
    ticket = ticket or uuid.uuid4().hex
    return client.post(
        "/uploads",
        headers={"Idempotency-Key": ticket},
        files={"file": (f"{ticket}.jpg", content)},
        data=fields,
    )


def get_ticket_state(client: httpx2.Client, ticket: str) -> str:
    return str(client.get(f"/uploads/{ticket}").raise_for_status().json()["state"])


def wait_for_final_state(client: httpx2.Client, ticket: str) -> str:
    wait_until(lambda: get_ticket_state(client, ticket) != "processing", f"upload {ticket} ends")
    return get_ticket_state(client, ticket)


def complete_upload(client: httpx2.Client, content: bytes) -> str:
    """Send `content` as a new upload, and return its final state."""
    ticket = post_upload(client, content).raise_for_status().json()["ticket"]
    return wait_for_final_state(client, ticket)
