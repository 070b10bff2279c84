"""Runs the tasks that wait in the in-memory broker, one at a time."""

from queue import Empty

from flask import Flask

from lightstack.celery_app import TASK_QUEUES


def run_next_task(app: Flask) -> bool:
    """Return False when every queue is empty."""
    celery_app = app.extensions["celery"]
    with celery_app.connection_for_read() as connection:
        for queue_name in TASK_QUEUES:
            with connection.SimpleQueue(celery_app.amqp.queues[queue_name], no_ack=True) as queue:
                try:
                    message = queue.get_nowait()
                except Empty:
                    continue
            args, kwargs, _ = message.payload
            celery_app.tasks[message.headers["task"]](*args, **kwargs)
            return True
    return False


def run_queued_tasks(app: Flask) -> None:
    while run_next_task(app):
        pass
