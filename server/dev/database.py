import psycopg
from psycopg import sql
from sqlalchemy import make_url

from burjlens.database import CONNECT_TIMEOUT_SECONDS


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database
    if not name:
        return
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    ) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
