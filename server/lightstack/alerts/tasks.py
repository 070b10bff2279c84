from celery import shared_task
from flask import current_app
from flask_mail import Message


@shared_task(autoretry_for=(OSError,), default_retry_delay=60, max_retries=5)
def send_operator_mail(recipient: str, subject: str, body: str) -> None:
    """Runs in a worker because Flask-Mail sets no timeout. SMTP errors subclass `OSError`."""
    current_app.extensions["mail"].send(Message(subject, [recipient], body))
