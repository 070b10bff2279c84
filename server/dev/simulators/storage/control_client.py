"""A client of the file control routes, for tests and benchmarks."""

import httpx2

CONTROL_TIMEOUT_SECONDS = 120


class FileControlClient:
    """Paths start with `/`. Missing parent directories are created."""

    def __init__(
        self, http_client: httpx2.Client, simulator_url: str, service: str, login_id: str
    ) -> None:
        self._http_client = http_client
        self._control_url = f"{simulator_url}/_control/{service}"
        self._login_id = login_id

    def write_file(self, path: str, content: bytes) -> None:
        self._send_request("PUT", "files", {"path": path}, content)

    def delete_path(self, path: str) -> None:
        self._send_request("DELETE", "files", {"path": path})

    def move_path(self, path: str, new_path: str) -> None:
        self._send_request("POST", "files/move", {"path": path, "newPath": new_path})

    def seed_files(self, file_count: int) -> None:
        self._send_request("POST", "files/seed", {"fileCount": str(file_count)})

    def expire_cursors(self) -> None:
        self._send_request("POST", "expire-cursors", {})

    def _send_request(
        self, method: str, route: str, parameters: dict[str, str], content: bytes | None = None
    ) -> None:
        self._http_client.request(
            method,
            f"{self._control_url}/{route}",
            params={"loginId": self._login_id, **parameters},
            content=content,
            timeout=CONTROL_TIMEOUT_SECONDS,
        ).raise_for_status()
