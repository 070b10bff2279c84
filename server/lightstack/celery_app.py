"""The Celery app. Tasks are declared with `shared_task` and run in the Flask app's context."""

from datetime import timedelta
from typing import Any

from celery import Celery, Task
from flask import Flask

from lightstack.backends import Backends

TASK_MODULES = [
    "lightstack.accounts.tasks",
    "lightstack.alerts.tasks",
    "lightstack.uploads.tasks",
    "lightstack.file_index.tasks",
]
TASK_QUEUES = ["celery", "file_sync"]
BEAT_SCHEDULE = {
    "purge-accounts": {
        "task": "lightstack.accounts.tasks.purge_unused_records",
        "schedule": timedelta(hours=1),
    },
    # These two expire, so that they do not accumulate while the workers are busy or down.
    "enqueue-due-uploads": {
        "task": "lightstack.uploads.tasks.enqueue_due_uploads",
        "schedule": timedelta(seconds=2),
        "options": {"expires": 30},
    },
    "remove-orphaned-files": {
        "task": "lightstack.uploads.tasks.remove_orphaned_files",
        "schedule": timedelta(seconds=30),
        "options": {"expires": 60},
    },
}


def create_celery_app(app: Flask, backends: Backends) -> Celery:
    def run_in_app_context(task: "Task[Any, Any]", *args: object, **kwargs: object) -> object:
        with app.app_context():
            return task.run(*args, **kwargs)

    task_class = type("FlaskTask", (Task,), {"__call__": run_in_app_context})
    celery_app = Celery(app.name, task_cls=task_class, include=TASK_MODULES)
    celery_app.conf.update(
        beat_schedule=BEAT_SCHEDULE,
        task_ignore_result=True,
        task_queues={name: {} for name in TASK_QUEUES},
        worker_hijack_root_logger=False,
        worker_prefetch_multiplier=1,
        **backends.celery_config,
    )
    celery_app.set_default()
    app.extensions["celery"] = celery_app
    return celery_app
