"""Development commands: `python -m dev prepare|serve|worker`."""

import contextlib
import logging

import click
import flask_migrate
import psycopg
from redis import Redis, RedisError
from sqlalchemy import make_url

from dev.app import create_dev_app, load_dev_settings
from dev.databases import create_database, drop_database
from dev.seed import seed_database
from saywell.extensions import REDIS_TIMEOUTS
from saywell.logs import configure_logging


@click.group()
def cli() -> None:
    """Run the server with stand-ins for sign-in, the stores and the bucket."""


@cli.command("prepare")
@click.option("--reset", is_flag=True, help="Drop the database first.")
@click.option("--seed/--no-seed", default=True, help="Add sample shares and a moderator.")
def prepare_database(reset: bool, seed: bool) -> None:
    """Create the database if it is absent, migrate it and seed it."""
    settings = load_dev_settings()
    check_redis(settings.redis_url)
    ensure_database(settings.database_url, reset)
    with create_dev_app().app_context():
        flask_migrate.upgrade()
        if seed:
            seed_database()
    click.echo(f"Database ready at {make_url(settings.database_url)}")


@cli.command("serve")
@click.option("--host", default="127.0.0.1", help="0.0.0.0 admits a phone on the same network.")
@click.option("--port", default=5050)
def serve_api(host: str, port: int) -> None:
    """Serve the API, the wallet stream and the moderation console."""
    configure_logging()
    logging.getLogger("werkzeug").setLevel(logging.WARNING)  # The application logs each request.
    app = create_dev_app()
    click.echo(f"Saywell API on http://{host}:{port}")
    app.run(host, port, threaded=True, load_dotenv=False)


@cli.command("worker")
def run_worker() -> None:
    """Run the Celery worker with its periodic schedule."""
    configure_logging("WARNING")
    celery = create_dev_app().extensions["celery"]
    celery.conf.beat_scheduler = "celery.beat:Scheduler"  # Keeps its state in memory.
    celery.start(["--quiet", "worker", "--beat", "--pool=solo", "--without-mingle"])


def check_redis(redis_url: str) -> None:
    try:
        Redis.from_url(redis_url, **REDIS_TIMEOUTS).ping()
    except RedisError as error:
        raise click.ClickException(
            f"Redis is unreachable at {make_url(redis_url)}: {error}\n"
            "Start it (`redis-server`), or set REDIS_URL to its address."
        ) from error


def ensure_database(database_url: str, reset: bool) -> None:
    try:
        if reset:
            drop_database(database_url)
        if not is_database_reachable(database_url):
            with contextlib.suppress(psycopg.errors.DuplicateDatabase):
                create_database(database_url)
    except psycopg.Error as error:
        raise click.ClickException(
            f"PostgreSQL is unusable at {make_url(database_url)}: {error}\n"
            "Start it, or set DATABASE_URL to postgresql://USER:PASSWORD@HOST:PORT/saywell_dev "
            "with a user who may create databases."
        ) from error


def is_database_reachable(database_url: str) -> bool:
    try:
        psycopg.connect(database_url, connect_timeout=5).close()
    except psycopg.Error:
        return False
    return True


if __name__ == "__main__":
    cli()
