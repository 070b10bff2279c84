"""A client of the control routes, for tests and benchmarks."""

from typing import Any

import httpx2
from pydantic import TypeAdapter

from dev.simulators.control import Fault, Settings, UploadReport


class ControlClient:
    def __init__(self, http_client: httpx2.Client, simulator_url: str, service: str) -> None:
        self._http_client = http_client
        self._control_url = f"{simulator_url}/_control/{service}"

    def update_settings(self, settings: Settings) -> None:
        """Change only the fields that were passed to `Settings`."""
        self._send_request("PATCH", "settings", settings.model_dump(exclude_unset=True))

    def add_fault(self, fault: Fault) -> None:
        self._send_request("POST", "faults", fault.model_dump())

    def clear_faults(self) -> None:
        self._send_request("DELETE", "faults")

    def get_call_counts(self) -> dict[str, int]:
        return TypeAdapter(dict[str, int]).validate_json(self._send_request("GET", "calls"))

    def get_call_count(self, operation: str) -> int:
        return self.get_call_counts().get(operation, 0)

    def clear_call_counts(self) -> None:
        self._send_request("DELETE", "calls")

    def revoke_tokens(self, login_id: str) -> None:
        self._send_request("POST", "revoke", {"loginId": login_id})

    def expire_tokens(self, login_id: str) -> None:
        self._send_request("POST", "expire", {"loginId": login_id})

    def reset(self) -> None:
        self._send_request("POST", "reset")

    def list_uploads(self) -> list[UploadReport]:
        return TypeAdapter(list[UploadReport]).validate_json(self._send_request("GET", "uploads"))

    def download_upload(self, upload_id: str) -> bytes:
        return self._send_request("GET", f"uploads/{upload_id}")

    def submit_sign_in(self, authorize_url: str, login_id: str | None) -> str:
        """Choose `login_id` on the sign-in page, or Cancel for None. Return the redirect URL."""
        form = {"cancel": "1"} if login_id is None else {"login": login_id}
        response = self._http_client.post(authorize_url, data=form, follow_redirects=False)
        return response.headers["Location"]

    def _send_request(self, method: str, path: str, body: dict[str, Any] | None = None) -> bytes:
        response = self._http_client.request(method, f"{self._control_url}/{path}", json=body)
        return response.raise_for_status().content
