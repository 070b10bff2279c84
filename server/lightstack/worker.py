"""The production entry point of `celery -A lightstack.worker worker` and `... beat`."""

from celery import Celery

from lightstack.wsgi import flask_app

celery: Celery = flask_app.extensions["celery"]
