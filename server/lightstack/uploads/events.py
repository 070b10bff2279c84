"""Socket.IO. Its one event only prompts the app to read the ticket, so losing it is harmless."""

from flask import Flask, current_app
from flask_socketio import SocketIO, join_room

from lightstack.accounts.auth import authenticate
from lightstack.backends import Backends
from lightstack.config import Settings
from lightstack.errors import UnauthorizedError

TICKET_CHANGED_EVENT = "ticket_changed"
MAX_MESSAGE_SIZE_BYTES = 8 * 1024


def install_events(app: Flask, settings: Settings, backends: Backends) -> None:
    # React Native sends the server's own origin with a WebSocket request.
    own_origin = "/".join(str(settings.public_url).split("/")[:3])
    socketio = SocketIO(
        app,
        async_mode="threading",
        transports=["websocket"],
        message_queue=backends.message_queue_url,
        channel=f"{backends.key_prefix}:events",
        cors_allowed_origins=[own_origin, *settings.websocket_origins],
        max_http_buffer_size=MAX_MESSAGE_SIZE_BYTES,
    )
    socketio.on_event("connect", _admit_client)


def notify_ticket_changed(account_id: str, ticket: str) -> None:
    current_app.extensions["socketio"].emit(TICKET_CHANGED_EVENT, {"ticket": ticket}, to=account_id)


def _admit_client(auth: object = None) -> bool:
    """`auth` is `{account, token}`. Returning False refuses the connection."""
    match auth:
        case {"account": str(account_id), "token": str(token)}:
            try:
                join_room(authenticate(token, account_id).id)
            except UnauthorizedError:
                return False
            return True
        case _:
            return False
