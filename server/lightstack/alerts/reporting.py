from collections.abc import Iterator
from contextlib import contextmanager

import structlog
from flask import Flask, current_app
from flask_mail import Mail
from kombu.exceptions import OperationalError
from limits import RateLimitItemPerHour
from limits.strategies import MovingWindowRateLimiter

from lightstack.alerts.tasks import send_operator_mail
from lightstack.backends import Backends
from lightstack.config import Settings
from lightstack.connectors.errors import QuotaExhaustedError, ServiceMisconfiguredError
from lightstack.runtime import get_connector, get_runtime

_LIMITER_KEY = "lightstack.alert_limiter"

logger = structlog.get_logger()


def install_alerts(app: Flask, settings: Settings, backends: Backends) -> None:
    app.config.update(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_use_tls,
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password and settings.mail_password.get_secret_value(),
        MAIL_DEFAULT_SENDER=settings.mail_sender or settings.operator_email,
    )
    Mail(app)
    app.extensions[_LIMITER_KEY] = MovingWindowRateLimiter(backends.create_rate_limit_storage())


@contextmanager
def alert_operator_on_failure(service: str) -> Iterator[None]:
    """Wraps calls to `service`. The error is raised again after the alert."""
    try:
        yield
    except ServiceMisconfiguredError as error:
        advice = f"Check {service.upper()}_CLIENT_ID, its secret and the server's clock."
        _send_alert(service, "rejected this server's key", f"{error.detail}\n\n{advice}")
        raise
    except QuotaExhaustedError as error:
        advice = "Requests get 429 and uploads wait until calls are available again."
        _send_alert(service, "call quota is used up", f"{error.detail}\n\n{advice}")
        raise


def _send_alert(service: str, problem: str, body: str) -> None:
    """Send at most one mail an hour for each service and problem, across all processes."""
    runtime = get_runtime()
    recipient = runtime.settings.operator_email
    limit = RateLimitItemPerHour(1, namespace=f"{runtime.backends.key_prefix}:alerts")
    if recipient is None or not current_app.extensions[_LIMITER_KEY].hit(limit, service, problem):
        return
    subject = f"Lightstack: {get_connector(service).info.name} {problem}"
    try:
        send_operator_mail.delay(recipient, subject, body)
    except OperationalError:
        logger.warning("alert_not_enqueued", subject=subject)
