import threading
from collections.abc import Callable
from concurrent.futures import Future, ThreadPoolExecutor

import pytest

from lightstack.single_flight import SingleFlight

TIMEOUT_SECONDS = 10


def join_running_call(operation: Callable[[], str], monkeypatch: pytest.MonkeyPatch) -> Future[str]:
    """Return the outcome for a second caller, which arrives while `operation` is running."""
    single_flight = SingleFlight[str]()
    is_running, is_joined = threading.Event(), threading.Event()

    class ObservedFuture(Future[str]):
        def result(self, timeout: float | None = None) -> str:
            is_joined.set()
            return super().result(timeout)

    def run_once_joined() -> str:
        is_running.set()
        is_joined.wait(TIMEOUT_SECONDS)
        return operation()

    monkeypatch.setattr("lightstack.single_flight.Future", ObservedFuture)
    with ThreadPoolExecutor(2) as executor:
        executor.submit(single_flight.run, "key", run_once_joined)
        is_running.wait(TIMEOUT_SECONDS)
        return executor.submit(single_flight.run, "key", lambda: "second")


def raise_connection_error() -> str:
    raise ConnectionError


def test_concurrent_caller_shares_the_result(monkeypatch: pytest.MonkeyPatch) -> None:
    assert join_running_call(lambda: "first", monkeypatch).result() == "first"


def test_concurrent_caller_shares_the_exception(monkeypatch: pytest.MonkeyPatch) -> None:
    outcome = join_running_call(raise_connection_error, monkeypatch)

    assert isinstance(outcome.exception(), ConnectionError)


def test_call_after_a_failure_runs_again() -> None:
    single_flight = SingleFlight[str]()
    with pytest.raises(ConnectionError):
        single_flight.run("key", raise_connection_error)

    assert single_flight.run("key", lambda: "second") == "second"


def test_other_key_runs_separately() -> None:
    single_flight = SingleFlight[str]()

    assert (
        single_flight.run("outer", lambda: single_flight.run("inner", lambda: "inner")) == "inner"
    )
