"""The development server's command line, and the settings that follow from it."""

import argparse
import json
import os
import secrets
from dataclasses import dataclass
from pathlib import Path

from cryptography.fernet import Fernet
from pydantic import RedisDsn

from dev.database import DEFAULT_DATABASE_URL
from lightstack.config import APP_RETURN_URL, Settings

DEFAULT_STATE_DIRECTORY = Path(__file__).parents[1] / "instance"


@dataclass(frozen=True, kw_only=True)
class Options:
    host: str
    public_host: str
    api_port: int
    simulator_port: int
    preview_origin: str
    state_directory: Path
    reset: bool


class DevelopmentSettings(Settings):
    redis_url: RedisDsn | None = None
    sample_photos_directory: Path | None = None


def parse_options() -> Options:
    parser = argparse.ArgumentParser(
        prog="python -m dev", description="Runs the API, the worker and the simulators."
    )
    parser.add_argument("--host", default="127.0.0.1", help="the address to listen on")
    parser.add_argument("--public-host", default="localhost", help="the host that clients use")
    parser.add_argument("--api-port", type=int, default=5050)
    parser.add_argument("--simulator-port", type=int, default=5051)
    parser.add_argument("--preview-origin", default="http://localhost:8082")
    parser.add_argument("--state-directory", type=Path, default=DEFAULT_STATE_DIRECTORY)
    parser.add_argument(
        "--reset", action="store_true", help="drop the database and delete the stored state first"
    )
    return Options(**vars(parser.parse_args()))


def load_settings(options: Options) -> DevelopmentSettings:
    """The environment overrides every development default."""
    state_directory = options.state_directory.resolve()
    defaults = {
        "DATABASE_URL": DEFAULT_DATABASE_URL,
        "PUBLIC_URL": f"http://{options.public_host}:{options.api_port}",
        "UPLOAD_DIRECTORY": str(state_directory / "uploads"),
        "MEDIA_CACHE_DIRECTORY": str(state_directory / "media"),
        **_load_or_create_secrets(state_directory / "secrets.json"),
    }
    os.environ.update({name: value for name, value in defaults.items() if not os.environ.get(name)})
    return DevelopmentSettings(
        link_return_urls=(APP_RETURN_URL, f"{options.preview_origin}/link.html"),
        websocket_origins=(options.preview_origin,),
    )


def _load_or_create_secrets(path: Path) -> dict[str, str]:
    """Secrets persist, so that linked accounts survive a restart."""
    if not path.exists():
        values = {
            "SESSION_SECRET_KEY": secrets.token_urlsafe(48),
            "TOKEN_ENCRYPTION_KEYS": Fernet.generate_key().decode(),
        }
        path.parent.mkdir(parents=True, exist_ok=True)
        path.touch(mode=0o600)
        path.write_text(json.dumps(values))
    return dict(json.loads(path.read_text()))
