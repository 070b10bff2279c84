"""Flask extensions that `create_app` binds to the app."""

from pathlib import Path

from flask_jwt_extended import JWTManager
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy

from lightstack.database import Base

# Inside the package, so that an installed wheel can migrate its database.
MIGRATIONS_DIRECTORY = Path(__file__).parent / "migrations"
# An engine without transactions or a ping before each use, so that a read is one round trip.
SINGLE_QUERY_BIND = "single_query"

# Reading a row after a commit must not take a connection again during a service call.
db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})
migrate = Migrate(directory=str(MIGRATIONS_DIRECTORY))
jwt = JWTManager()
