from lightstack.connectors.errors import UnsupportedOperationError
from lightstack.connectors.identity import RemoteAccount


def require_account(account: RemoteAccount | None) -> RemoteAccount:
    """For the browser methods of a service that does not declare `public_browsing`."""
    if account is None:
        raise UnsupportedOperationError(detail="account is required by this service")
    return account
