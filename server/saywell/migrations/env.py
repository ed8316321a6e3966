"""Alembic's environment. Flask-Migrate runs it inside an application context."""

from alembic import context

from saywell.database import Base, db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        # Building an index on a large table outlasts the API's statement timeout.
        context.execute("SET LOCAL statement_timeout = 0")
        context.run_migrations()
