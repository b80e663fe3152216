"""rows/<revision>.sql holds rows as that revision stored them. Add a file for a new revision, and edit no other."""

from pathlib import Path

import jwt
import pytest
from alembic.config import Config
from alembic.script import ScriptDirectory
from fastapi.testclient import TestClient
from sqlalchemy import MetaData
from sqlmodel import SQLModel

from burjlens.accounts.sessions import ALGORITHM, load_signing_key
from burjlens.app import create_app
from burjlens.database import open_engine
from burjlens.migration import ALEMBIC_CONFIG_PATH, upgrade_database

ROWS_DIRECTORY = Path(__file__).with_name("rows")
SCRIPTS = ScriptDirectory.from_config(Config(ALEMBIC_CONFIG_PATH))
REVISIONS = [script.revision for script in SCRIPTS.walk_revisions()][::-1]
STORED_SESSION_CLAIMS = {
    "sub": "a0000000-0000-4000-8000-000000000001",
    "jti": "b0000000-0000-4000-8000-000000000001",
    "exp": 4102444800,
}


def populate_database(engine, last_revision):
    for revision in REVISIONS[: REVISIONS.index(last_revision) + 1]:
        upgrade_database(engine, revision)
        with engine.begin() as connection:
            connection.exec_driver_sql((ROWS_DIRECTORY / f"{revision}.sql").read_text())


def read_rows(engine, tables):
    with engine.connect() as connection:
        return {table.name: connection.execute(table.select().order_by(*table.primary_key)).all() for table in tables}


@pytest.fixture(scope="module")
def populated_database_url(create_empty_database):
    database_url = create_empty_database()
    with open_engine(database_url) as engine:
        populate_database(engine, REVISIONS[-1])
    return database_url


@pytest.fixture
def stored_user(settings, populated_database_url):
    settings.database_url = populated_database_url
    token = jwt.encode(STORED_SESSION_CLAIMS, load_signing_key(settings.session_secret), ALGORITHM)
    with TestClient(create_app(settings), headers={"Authorization": f"Bearer {token}"}) as client:
        yield client


@pytest.mark.parametrize("revision", REVISIONS)
def test_upgrading_keeps_every_value_of_a_revision(create_empty_database, revision):
    with open_engine(create_empty_database()) as engine:
        populate_database(engine, revision)
        metadata = MetaData()
        metadata.reflect(engine, only=lambda name, _: name != "alembic_version")
        expected_rows = read_rows(engine, metadata.sorted_tables)

        upgrade_database(engine)

        assert read_rows(engine, metadata.sorted_tables) == expected_rows


def test_every_table_has_stored_rows(populated_database_url):
    with open_engine(populated_database_url) as engine:
        rows_by_table = read_rows(engine, SQLModel.metadata.sorted_tables)

    assert [name for name, rows in rows_by_table.items() if not rows] == []


def test_a_stored_session_stays_signed_in(stored_user):
    assert stored_user.get("/account").json()["email"] == "user@example.com"


def test_a_stored_watchlist_is_served_without_its_tombstones(stored_user):
    assert [item["buildingId"] for item in stored_user.get("/watchlist").json()["items"]] == ["way-1"]


def test_stored_purchases_grant_the_plan_that_is_not_voided(stored_user):
    assert stored_user.get("/entitlement").json()["plan"] == "PRO"


def test_the_stored_snapshot_is_served(stored_user):
    assert stored_user.get("/snapshot").json() == {}


def test_the_stored_history_is_served(stored_user):
    history = stored_user.get("/buildings/way-1/history").json()

    assert [series["points"][0]["valueAed"] for series in history["building"] + history["area"]] == [100_000, 2_500]
