"""The development entry point: `python -m dev`."""

import shutil
import sys

import psycopg
from pydantic import ValidationError

from dev.database import drop_database, ensure_database
from dev.options import DevelopmentSettings, Options, load_settings, parse_options
from dev.server import SIMULATOR_DIRECTORY_NAME, DevelopmentServer
from lightstack.config import load_service_settings
from lightstack.registry import define_real_connectors


def prepare_state(options: Options, settings: DevelopmentSettings) -> None:
    if options.reset:
        drop_database(settings.database_url)
        for name in (SIMULATOR_DIRECTORY_NAME, "uploads", "media"):
            shutil.rmtree(options.state_directory / name, ignore_errors=True)
    (options.state_directory / SIMULATOR_DIRECTORY_NAME).mkdir(parents=True, exist_ok=True)
    ensure_database(settings.database_url)


def run_development_server() -> None:
    options = parse_options()
    try:
        settings = load_settings(options)
        real_connectors = define_real_connectors(load_service_settings())
        prepare_state(options, settings)
    except ValidationError as error:
        problem = error.errors()[0]
        sys.exit(f"The setting {str(problem['loc'][0]).upper()} is invalid: {problem['msg']}.")
    except ValueError as error:
        sys.exit(f"{error}.")
    except psycopg.errors.InsufficientPrivilege:
        sys.exit("The PostgreSQL user in DATABASE_URL needs permission to create databases.")
    except psycopg.OperationalError:
        sys.exit("Cannot connect to PostgreSQL: start it, or set DATABASE_URL in .env.")
    DevelopmentServer(options, settings, real_connectors).run()


if __name__ == "__main__":
    run_development_server()
