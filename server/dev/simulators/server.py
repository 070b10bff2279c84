"""Serves the simulators on a background thread."""

import socket
import threading
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from pathlib import Path

from werkzeug.serving import WSGIRequestHandler, make_server

from dev.simulators.app import SIMULATED_SERVICES, create_simulator_app

LOOPBACK_HOST = "127.0.0.1"
LISTEN_BACKLOG = 1024
SHUTDOWN_POLL_SECONDS = 0.05


class QuietRequestHandler(WSGIRequestHandler):
    def log_request(self, code: int | str = "-", size: int | str = "-") -> None:
        """Omit the access log: its query strings contain tokens."""


@contextmanager
def run_simulator_server(
    *,
    state_directory: Path,
    host: str = LOOPBACK_HOST,
    port: int = 0,
    public_host: str = LOOPBACK_HOST,
    sample_photos_directory: Path | None = None,
    services: Iterable[str] = SIMULATED_SERVICES,
) -> Iterator[str]:
    """Serve until the context exits, and yield the public URL. Port 0 takes a free port."""
    with socket.create_server((host, port), backlog=LISTEN_BACKLOG) as listener:
        public_url = f"http://{public_host}:{listener.getsockname()[1]}"
        app = create_simulator_app(
            public_url=public_url,
            state_directory=state_directory,
            sample_photos_directory=sample_photos_directory,
            services=services,
        )
        server = make_server(
            host,
            port,
            app,
            threaded=True,
            request_handler=QuietRequestHandler,
            fd=listener.fileno(),
        )
    threading.Thread(target=server.serve_forever, args=[SHUTDOWN_POLL_SECONDS], daemon=True).start()
    try:
        yield public_url
    finally:
        server.shutdown()
