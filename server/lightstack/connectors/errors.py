"""Failures that every connector reports in the same way."""


class ConnectorError(Exception):
    """`message` is for the user; `detail` is for the developer and never holds a secret."""

    default_message = "The service could not complete the request."

    def __init__(self, message: str | None = None, *, detail: str = "") -> None:
        self.message = message or self.default_message
        self.detail = detail
        super().__init__(detail or self.message)


class ServiceUnavailableError(ConnectorError):
    """A timeout, a broken connection, a 5xx or a malformed reply. A write may have taken effect."""

    default_message = "The service isn't responding. Try again in a moment."


class ServiceMisconfiguredError(ConnectorError):
    """The service refused this server's key or signature, which only the operator can repair."""

    default_message = "This service isn't available at the moment."


class RateLimitedError(ConnectorError):
    default_message = "The service is busy. Try again in a few minutes."

    def __init__(
        self, message: str | None = None, *, detail: str = "", retry_after_seconds: int = 60
    ) -> None:
        super().__init__(message, detail=detail)
        self.retry_after_seconds = retry_after_seconds


class QuotaExhaustedError(RateLimitedError):
    """The whole server has used up its calls to the service, not just one caller's share."""


class TokenInvalidError(ConnectorError):
    """The service itself said that the account's token is no longer valid."""

    default_message = "Sign in again to keep using this account."


class TokenExpiredError(TokenInvalidError):
    """The access token has expired; a refresh may repair it."""


class TokenRevokedError(TokenInvalidError):
    """The grant is gone; only a new sign-in repairs it."""


class NotFoundError(ConnectorError):
    """The item does not exist, or the caller may not see it."""

    default_message = "This is no longer available."


class RequestRejectedError(ConnectorError):
    """The service understood the request and refused it, so repeating it will not help."""

    default_message = "The service refused the request."


class BadRequestError(RequestRejectedError):
    """HTTP 400, which is also how some services refuse an outdated cursor."""


class AccessDeniedError(RequestRejectedError):
    """The token is valid, but the account lacks permission for this item."""

    default_message = "This account isn't allowed to do that in this folder."


class NameConflictError(RequestRejectedError):
    default_message = "A different file with this name is already in the folder."


class StorageFullError(RequestRejectedError):
    default_message = "This account has no space left."


class LinkFailedError(RequestRejectedError):
    default_message = "Sign-in didn't finish. Try again."


class InvalidPageTokenError(ConnectorError):
    default_message = "This list is out of date. Refresh it and try again."


class UnsupportedOperationError(ConnectorError):
    default_message = "This service doesn't offer that."


class LinkDeniedError(ConnectorError):
    default_message = "Sign-in was cancelled."
