from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.orm import Session

from lightstack.extensions import db


@contextmanager
def begin_transaction() -> Iterator[Session]:
    """Commit and release the connection on exit, so that no service call holds one."""
    with Session(db.engine, expire_on_commit=False) as session, session.begin():
        yield session
