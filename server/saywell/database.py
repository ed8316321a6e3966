"""The declarative base, the session and callbacks that wait for its commit."""

import enum
from collections.abc import Callable, Sequence
from datetime import UTC, datetime
from typing import Any, ClassVar

import sqlalchemy as sa
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy.orm import DeclarativeBase, Session, SessionTransaction

CALLBACKS_KEY = "after_commit_callbacks"


class Base(DeclarativeBase):
    metadata = sa.MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: sa.Text(),
        datetime: sa.DateTime(timezone=True),
        # Enums are stored by value as text, so a new member needs no migration.
        enum.StrEnum: sa.Enum(
            enum.StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def parse_database_url(database_url: str) -> sa.URL:
    """Select the psycopg 3 driver for a plain `postgresql://` address."""
    return sa.make_url(database_url).set(drivername="postgresql+psycopg")


def fetch_rows(query: sa.Select[Any], **parameters: object) -> Sequence[sa.Row[Any]]:
    """Run a frequent read of columns, inside the current transaction only if there is one.

    Autocommit saves the round trips of BEGIN and ROLLBACK. It also lets PostgreSQL reuse the
    plan, because psycopg discards its prepared statements at every ROLLBACK.
    """
    if db.session().in_transaction():
        return db.session.execute(query, parameters).all()
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        return connection.execute(query, parameters).all()


def run_after_commit(callback: Callable[[], None]) -> None:
    """Run `callback` once the current transaction commits; a rollback discards it.

    The callback must not raise or use the session.
    """
    db.session.connection()  # Begins the transaction whose end clears the list.
    db.session.info.setdefault(CALLBACKS_KEY, []).append(callback)


@sa.event.listens_for(Session, "after_commit")
def _run_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        for callback in session.info.pop(CALLBACKS_KEY, ()):
            callback()


@sa.event.listens_for(Session, "after_transaction_end")
def _discard_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(CALLBACKS_KEY, None)
