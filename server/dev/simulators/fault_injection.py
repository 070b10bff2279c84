"""Request hooks that count calls and apply the latency and faults that a test asked for."""

import socket
import time

from flask import Response, g, request

from dev.simulators.base import Simulator, build_error_page
from dev.simulators.control import BROWSER_OPERATIONS, Fault

DISCARD_CHUNK_BYTES = 64 * 1024


def install_fault_injection(simulator: Simulator) -> None:
    control = simulator.context.control

    @simulator.blueprint.before_request
    def apply_fault_before_effect() -> Response | None:
        operation = simulator.get_operation()
        control.record_call(operation)
        if operation not in BROWSER_OPERATIONS:
            time.sleep(control.settings.latency_seconds)
        fault = control.take_fault(operation)
        if fault is None:
            return None
        if fault.after_effect:
            g.fault_after_effect = fault
            return None
        return _apply_fault(simulator, fault)

    @simulator.blueprint.after_request
    def apply_fault_after_effect(response: Response) -> Response:
        if "fault_after_effect" not in g:
            return response
        return _apply_fault(simulator, g.fault_after_effect) or response


def _apply_fault(simulator: Simulator, fault: Fault) -> Response | None:
    time.sleep(fault.delay_seconds)
    if fault.kind == "delay":
        return None
    _discard_request_body()
    match fault.kind:
        case "status":
            return build_error_page(fault.status)
        case "rate_limit":
            return simulator.build_rate_limit_response(fault.retry_after_seconds)
        case "api_error":
            return simulator.build_api_error_response(fault.code)
        case "malformed":
            return Response('{"items": [{"id": ', mimetype="application/json")
        case "drop":
            request.environ["werkzeug.socket"].shutdown(socket.SHUT_RDWR)
            return Response()


def _discard_request_body() -> None:
    """A client that is still sending would see a connection reset instead of the response."""
    while request.stream.read(DISCARD_CHUNK_BYTES):
        pass
