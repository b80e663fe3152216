"""Each test run creates its own database on the PostgreSQL server that DATABASE_URL names."""

import os
import uuid

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy import make_url, text
from sqlmodel import Session, SQLModel

from burjlens.app import create_app
from burjlens.database import create_database_engine
from burjlens.migration import upgrade_database
from dev.defaults import DEFAULT_DATABASE_URL
from tests.factories import create_settings

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


def pytest_addoption(parser):
    parser.addoption("--generated-request-count", type=int, default=20, help="Generated requests for each endpoint.")


@pytest.fixture(scope="session")
def create_empty_database():
    server_url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)).set(database="postgres")
    server_engine = create_database_engine(server_url.render_as_string(hide_password=False))
    names = []
    with server_engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:

        def create_database():
            names.append(f"burjlens_test_{uuid.uuid4().hex}")
            connection.execute(text(f"CREATE DATABASE {names[-1]}"))
            return server_url.set(database=names[-1]).render_as_string(hide_password=False)

        yield create_database
        for name in names:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
    server_engine.dispose()


@pytest.fixture(scope="session")
def database_url(create_empty_database):
    return create_empty_database()


@pytest.fixture(scope="session")
def migrated_engine(database_url):
    engine = create_database_engine(database_url)
    upgrade_database(engine)
    yield engine
    engine.dispose()


@pytest.fixture
def engine(migrated_engine):
    with migrated_engine.begin() as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            connection.execute(table.delete())
    return migrated_engine


@pytest.fixture
def session(engine):
    with Session(engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture
def settings(engine, database_url, tmp_path):
    data_directory = tmp_path / "data"
    data_directory.mkdir()
    return create_settings(database_url, data_directory)


@pytest.fixture
def app(settings):
    return create_app(settings)


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client
