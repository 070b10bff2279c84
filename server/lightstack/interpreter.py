"""Interpreter settings for a server process, which runs up to hundreds of threads."""

import gc
import sys

# A request takes the GIL again after each of its dozen socket calls. At the default of 5 ms, a
# cached page would wait until another thread had parsed and serialised a whole service response.
# Below 1 ms, a burst of requests spends most of its time switching between threads.
THREAD_SWITCH_INTERVAL_SECONDS = 0.001


def tune_interpreter() -> None:
    """Call it after `create_app`, so that garbage collections skip the objects of the imports."""
    sys.setswitchinterval(THREAD_SWITCH_INTERVAL_SECONDS)
    gc.freeze()
