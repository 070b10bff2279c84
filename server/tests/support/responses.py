import httpx2

from lightstack.connectors.http import JsonObject


def build_response(
    status: int, body: JsonObject | None = None, headers: dict[str, str] | None = None
) -> httpx2.Response:
    request = httpx2.Request("GET", "https://service.invalid")
    return httpx2.Response(status, json=body, headers=headers, request=request)
