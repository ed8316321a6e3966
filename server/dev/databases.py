"""Creates and drops databases on a PostgreSQL server, for development, tests and benchmarks."""

import uuid
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def execute_on_server(database_url: str, statement: sql.SQL) -> None:
    """Run `statement`, with the name of the URL's database in place of `{}`."""
    name = sql.Identifier(make_url(database_url).database or "")
    maintenance_url = replace_database_name(database_url, "postgres")
    with psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5) as connection:
        connection.execute(statement.format(name))


def create_database(database_url: str) -> None:
    execute_on_server(database_url, sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING UTF8"))


def drop_database(database_url: str) -> None:
    execute_on_server(database_url, sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)"))


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new, empty database on the server of `server_url`."""
    database_url = replace_database_name(server_url, f"saywell_temporary_{uuid.uuid4().hex}")
    create_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)
