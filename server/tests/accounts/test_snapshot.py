from flask import Flask
from sqlalchemy import text

from lightstack.extensions import SINGLE_QUERY_BIND, db
from tests.support.api_client import AccountClient


def test_request_succeeds_after_postgresql_closed_the_pooled_connection(
    app: Flask, owner: AccountClient
) -> None:
    with app.app_context():
        with db.engines[SINGLE_QUERY_BIND].connect() as connection:
            process_id = connection.scalar(text("SELECT pg_backend_pid()"))
        with db.engine.connect() as connection:
            connection.execute(text("SELECT pg_terminate_backend(:id, 5000)"), {"id": process_id})

    assert owner.get("/photos").status_code == 200
