"""Links a test login over HTTP, as the app does."""

from dataclasses import dataclass, field

import httpx2

from dev.production.processes import WAIT_TIMEOUT_SECONDS
from dev.production.topology import Topology
from dev.simulators.logins import PRIMARY_LOGIN_ID
from lightstack.config import APP_RETURN_URL


@dataclass(frozen=True, kw_only=True)
class Session:
    api_url: str
    account_id: str
    token: str = field(repr=False)

    def create_client(self) -> httpx2.Client:
        """The client adds `account` and the bearer token to each request."""
        return httpx2.Client(
            base_url=self.api_url,
            params={"account": self.account_id},
            headers={"Authorization": f"Bearer {self.token}"},
            timeout=WAIT_TIMEOUT_SECONDS,
        )


def link_account(topology: Topology, service: str, login_id: str = PRIMARY_LOGIN_ID) -> Session:
    client = topology.guest_client
    start_body = {"service": service, "returnUrl": APP_RETURN_URL}
    link = client.post("/accounts/link/start", json=start_body).raise_for_status().json()
    callback_url = topology.get_control(service).submit_sign_in(link["authorizeUrl"], login_id)
    return_url = httpx2.URL(client.get(callback_url).headers["Location"])
    complete_body = {
        "authorizationCode": return_url.params["authorizationCode"],
        "linkSecret": link["linkSecret"],
    }
    result = client.post("/accounts/link/complete", json=complete_body).raise_for_status().json()
    return Session(
        api_url=topology.api_url, account_id=result["account"]["id"], token=result["sessionToken"]
    )
