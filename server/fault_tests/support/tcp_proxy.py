"""A loopback proxy, which lets a test make a server unreachable without stopping that server."""

import socket
import socketserver
import threading
from collections.abc import Iterator
from contextlib import contextmanager, suppress

from dev.simulators.server import LOOPBACK_HOST

CHUNK_SIZE_BYTES = 64 * 1024


class TcpProxy(socketserver.ThreadingTCPServer):
    daemon_threads = True
    request_queue_size = 128

    def __init__(self, target_address: tuple[str, int]) -> None:
        super().__init__((LOOPBACK_HOST, 0), socketserver.BaseRequestHandler)
        self._target_address = target_address
        self._client_sockets: set[socket.socket] = set()
        self._is_blocked = False
        self._lock = threading.Lock()

    @property
    def port(self) -> int:
        return self.server_address[1]

    @contextmanager
    def block_connections(self) -> Iterator[None]:
        """Close every open connection, and each new one until the context exits."""
        with self._lock:
            self._is_blocked = True
            for client_socket in self._client_sockets:
                _shut_down(client_socket)
        try:
            yield
        finally:
            self._is_blocked = False

    def finish_request(self, request: object, client_address: object) -> None:
        assert isinstance(request, socket.socket)
        with self._lock:
            if self._is_blocked:
                return
            self._client_sockets.add(request)
        with socket.create_connection(self._target_address) as target_socket:
            threading.Thread(
                target=_forward_bytes, args=(target_socket, request), daemon=True
            ).start()
            _forward_bytes(request, target_socket)
        with self._lock:
            self._client_sockets.remove(request)


@contextmanager
def run_tcp_proxy(target_address: tuple[str, int]) -> Iterator[TcpProxy]:
    with TcpProxy(target_address) as proxy:
        threading.Thread(target=proxy.serve_forever, daemon=True).start()
        try:
            yield proxy
        finally:
            proxy.shutdown()


def _forward_bytes(source: socket.socket, destination: socket.socket) -> None:
    with suppress(OSError):
        while chunk := source.recv(CHUNK_SIZE_BYTES):
            destination.sendall(chunk)
    _shut_down(destination)


def _shut_down(connection: socket.socket) -> None:
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)
