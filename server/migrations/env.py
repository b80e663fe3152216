from alembic import context
from sqlalchemy import Connection
from sqlmodel import SQLModel

# These imports register every table model in SQLModel.metadata.
import burjlens.accounts.models
import burjlens.entitlements.models
import burjlens.snapshots.models
import burjlens.watchlists.models
import burjlens.worker.models  # noqa: F401
from burjlens.config import DatabaseSettings
from burjlens.database import create_database_engine


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(DatabaseSettings().database_url).begin() as new_connection:
        run_migrations(new_connection)
