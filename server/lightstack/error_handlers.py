"""Converts every exception to an `ApiError`, and that to a response."""

from collections.abc import Iterator, Mapping
from http import HTTPStatus

import celery.exceptions
import redis
import sqlalchemy.exc
import structlog
from flask import Flask, Response, jsonify
from werkzeug.exceptions import HTTPException

from lightstack.connectors import errors as connector_errors
from lightstack.errors import ApiError, ValidationFailedError
from lightstack.schemas import ErrorSchema

logger = structlog.get_logger()
error_schema = ErrorSchema()

INFRASTRUCTURE_ERRORS = (
    celery.exceptions.OperationalError,
    redis.RedisError,
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
)
CONNECTOR_ERROR_CODES: dict[type, tuple[HTTPStatus, str]] = {
    connector_errors.NotFoundError: (HTTPStatus.NOT_FOUND, "not_found"),
    connector_errors.TokenRevokedError: (HTTPStatus.UNAUTHORIZED, "account_revoked"),
    connector_errors.TokenInvalidError: (HTTPStatus.UNAUTHORIZED, "account_expired"),
    connector_errors.RateLimitedError: (HTTPStatus.TOO_MANY_REQUESTS, "rate_limited"),
    connector_errors.UnsupportedOperationError: (HTTPStatus.BAD_REQUEST, "unsupported"),
    connector_errors.RequestRejectedError: (HTTPStatus.CONFLICT, "service_refused"),
    connector_errors.ConnectorError: (HTTPStatus.SERVICE_UNAVAILABLE, "service_unavailable"),
}
HTTP_ERROR_CODES: dict[int, tuple[str, str]] = {
    HTTPStatus.NOT_FOUND: ("not_found", "This is no longer available."),
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ("too_large", "This is too large to send."),
}


def install_error_handlers(app: Flask) -> None:
    # HTTPException is named as well to replace the handler that flask-smorest registers.
    app.register_error_handler(HTTPException, _render_error)
    app.register_error_handler(Exception, _render_error)


def _render_error(exception: Exception) -> Response:
    error = _convert_exception(exception)
    if isinstance(exception, connector_errors.ServiceMisconfiguredError):
        logger.error("service_misconfigured", detail=error.detail)
    elif error.status == HTTPStatus.SERVICE_UNAVAILABLE:
        logger.warning("dependency_unavailable", detail=error.detail)
    response = jsonify(error_schema.dump(error))
    response.status_code = error.status
    response.headers.update(error.headers)
    return response


def _convert_exception(exception: Exception) -> ApiError:
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, connector_errors.ConnectorError):
        return _convert_connector_error(exception)
    if isinstance(exception, HTTPException):
        return _convert_http_exception(exception)
    if isinstance(exception, INFRASTRUCTURE_ERRORS):
        return ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE,
            "service_unavailable",
            "Lightstack isn't available right now. Try again in a moment.",
            detail=f"{type(exception).__module__}.{type(exception).__name__}",
        )
    logger.error("unhandled_exception", exc_info=exception)
    return ApiError(
        HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", "Something went wrong. Try again."
    )


def _convert_connector_error(error: connector_errors.ConnectorError) -> ApiError:
    if isinstance(error, connector_errors.InvalidPageTokenError):
        return ValidationFailedError({"page": [error.message]})
    status, code = next(
        status_and_code
        for error_class, status_and_code in CONNECTOR_ERROR_CODES.items()
        if isinstance(error, error_class)
    )
    headers = {}
    if isinstance(error, connector_errors.RateLimitedError):
        headers["Retry-After"] = str(error.retry_after_seconds)
    return ApiError(status, code, error.message, detail=error.detail, headers=headers)


def _convert_http_exception(exception: HTTPException) -> ApiError:
    # webargs attaches `data["messages"]`, keyed by location (query, json) and then by field.
    messages_by_location = getattr(exception, "data", {}).get("messages")
    if messages_by_location:
        field_errors: dict[str, list[str]] = {}
        for location, messages in messages_by_location.items():
            by_field = messages if isinstance(messages, Mapping) else {location: messages}
            field_errors |= {
                name: list(_flatten_messages(value)) for name, value in by_field.items()
            }
        return ValidationFailedError(field_errors)
    status = exception.code or HTTPStatus.INTERNAL_SERVER_ERROR
    code, message = HTTP_ERROR_CODES.get(status, ("bad_request", "The request wasn't understood."))
    headers = {name: value for name, value in exception.get_headers() if name != "Content-Type"}
    return ApiError(status, code, message, detail=exception.description or "", headers=headers)


def _flatten_messages(messages: object) -> Iterator[str]:
    if isinstance(messages, Mapping | list):
        for nested in messages.values() if isinstance(messages, Mapping) else messages:
            yield from _flatten_messages(nested)
    else:
        yield str(messages)
