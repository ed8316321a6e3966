import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.databases import create_temporary_database
from saywell.app import create_app
from saywell.database import Base, db


@pytest.fixture
def migrated_database(settings, adapters):
    with create_temporary_database(settings.database_url) as database_url:
        app = create_app(settings.model_copy(update={"database_url": database_url}), adapters)
        with app.app_context():
            flask_migrate.upgrade()
            yield db.engine
            db.engine.dispose()


def test_migrations_match_the_models(migrated_database):
    with migrated_database.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_downgrade_removes_every_table(migrated_database):
    flask_migrate.downgrade(revision="base")
    assert inspect(migrated_database).get_table_names() == ["alembic_version"]
