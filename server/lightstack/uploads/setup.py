from flask import Flask

from lightstack.backends import Backends
from lightstack.config import Settings
from lightstack.uploads.events import install_events
from lightstack.uploads.multipart import SpoolingRequest


def install_uploads(app: Flask, settings: Settings, backends: Backends) -> None:
    settings.upload_directory.mkdir(parents=True, exist_ok=True)
    app.request_class = SpoolingRequest
    install_events(app, settings, backends)
