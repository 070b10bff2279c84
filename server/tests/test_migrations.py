from flask import Flask
from flask_migrate import downgrade, upgrade
from sqlalchemy import inspect

from lightstack.extensions import db


def test_migrations_match_the_models(app: Flask) -> None:
    result = app.test_cli_runner().invoke(args=["db", "check"])

    assert result.exit_code == 0, result.output


def test_migrations_run_down_to_an_empty_database_and_up_again(app: Flask) -> None:
    with app.app_context():
        downgrade(revision="base")
        remaining_tables = inspect(db.engine).get_table_names()
        upgrade()
        restored_tables = inspect(db.engine).get_table_names()

    assert remaining_tables == ["alembic_version"]
    assert set(restored_tables) == {"alembic_version", *db.metadata.tables}
