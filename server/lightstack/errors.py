"""The API's one error shape, `{code, message, detail, fieldErrors}`."""

from collections.abc import Mapping, Sequence
from http import HTTPStatus


class ApiError(Exception):
    """`message` is for the user and `detail` for the developer."""

    def __init__(
        self,
        status: int,
        code: str,
        message: str,
        *,
        detail: str = "",
        field_errors: Mapping[str, Sequence[str]] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(detail or message)
        self.status = status
        self.code = code
        self.message = message
        self.detail = detail
        self.field_errors = field_errors or {}
        self.headers = headers or {}


class UnauthorizedError(ApiError):
    def __init__(self, detail: str) -> None:
        super().__init__(
            HTTPStatus.UNAUTHORIZED, "unauthorized", "Sign in to continue.", detail=detail
        )


class ValidationFailedError(ApiError):
    def __init__(self, field_errors: Mapping[str, Sequence[str]]) -> None:
        super().__init__(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "validation_failed",
            "Some details aren't valid. Check them and try again.",
            detail=f"Invalid fields: {', '.join(field_errors)}",
            field_errors=field_errors,
        )
