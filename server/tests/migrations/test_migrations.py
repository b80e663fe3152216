from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.config import Config
from alembic.migration import MigrationContext
from sqlalchemy import inspect
from sqlmodel import SQLModel

from burjlens.database import open_engine
from burjlens.migration import ALEMBIC_CONFIG_PATH, upgrade_database


def test_migrations_match_the_models(migrated_engine):
    with migrated_engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), SQLModel.metadata)

    assert differences == []


def test_downgrading_removes_every_table(create_empty_database):
    with open_engine(create_empty_database()) as engine:
        upgrade_database(engine)

        with engine.begin() as connection:
            command.downgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"connection": connection}), "base")

        assert inspect(engine).get_table_names() == ["alembic_version"]
