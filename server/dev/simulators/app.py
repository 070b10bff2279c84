"""The Flask application that hosts the simulators."""

from collections.abc import Iterable
from importlib import import_module
from pathlib import Path

from flask import Flask

from dev.simulators.base import Simulator, SimulatorContext
from dev.simulators.control import ServiceControl
from dev.simulators.control_routes import ControlRoutes
from dev.simulators.fault_injection import install_fault_injection
from dev.simulators.images import ImageRenderer
from dev.simulators.logins import load_logins
from dev.simulators.sample_photos import load_sample_photos
from dev.simulators.state import StateStore
from dev.simulators.uploads import UploadStore

# Each `<service>/simulator.py` defines `create_simulator(context) -> Simulator`.
SIMULATED_SERVICES = sorted(
    path.parent.name for path in Path(__file__).parent.glob("*/simulator.py")
)


def create_simulator_app(
    *,
    public_url: str,
    state_directory: Path,
    sample_photos_directory: Path | None = None,
    services: Iterable[str] = SIMULATED_SERVICES,
) -> Flask:
    """Mount each of `services` at `/<service>`, and its control routes at `/_control/<service>`."""
    app = Flask(__name__, static_folder=None)
    app.add_url_rule("/health", "health", lambda: {"status": "ok"})
    state_directory = state_directory.resolve()
    sample_photos = load_sample_photos(sample_photos_directory)
    renderer = ImageRenderer(state_directory / "renditions")
    for service in services:
        service_directory = state_directory / service
        service_directory.mkdir(exist_ok=True)
        state = StateStore(service_directory / "state.sqlite3")
        context = SimulatorContext(
            service=service,
            base_url=f"{public_url}/{service}",
            logins=load_logins(service),
            sample_photos=sample_photos,
            renderer=renderer,
            state=state,
            uploads=UploadStore(service_directory / "uploads", state),
            control=ServiceControl(),
        )
        module = import_module(f"dev.simulators.{service}.simulator")
        _mount_simulator(app, module.create_simulator(context))
    return app


def _mount_simulator(app: Flask, simulator: Simulator) -> None:
    service = simulator.context.service
    install_fault_injection(simulator)
    app.register_blueprint(simulator.blueprint, url_prefix=f"/{service}")
    app.register_blueprint(ControlRoutes(simulator).blueprint, url_prefix=f"/_control/{service}")
