"""`python -m dev.production.simulators PORT STATE_DIRECTORY` serves until it is signalled."""

import signal
import sys
from pathlib import Path

from dev.simulators.server import run_simulator_server

if __name__ == "__main__":
    with run_simulator_server(port=int(sys.argv[1]), state_directory=Path(sys.argv[2])) as url:
        print(f"Listening at {url}", flush=True)
        signal.pause()
