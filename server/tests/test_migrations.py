from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.config import Config
from alembic.migration import MigrationContext
from sqlalchemy import inspect
from sqlmodel import SQLModel

from burjlens.database import open_engine
from burjlens.migration import ALEMBIC_CONFIG_PATH, upgrade_database
from burjlens.snapshots.publishing import publish_build
from tests.snapshots.builds import get_published_id, write_build


def test_migrations_match_the_models(migrated_engine):
    with migrated_engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), SQLModel.metadata)

    assert differences == []


def test_upgrades_a_database_that_holds_a_snapshot(create_empty_database, tmp_path):
    with open_engine(create_empty_database()) as engine:
        upgrade_database(engine, "0001")
        published = publish_build(engine, write_build(tmp_path / "build"), tmp_path)

        upgrade_database(engine)

        assert get_published_id(engine) == published.id


def test_downgrading_removes_every_table(create_empty_database):
    with open_engine(create_empty_database()) as engine:
        upgrade_database(engine)

        with engine.begin() as connection:
            command.downgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"connection": connection}), "base")

        assert inspect(engine).get_table_names() == ["alembic_version"]
