"""Outages and crashes, on a PostgreSQL, Redis, bucket, API and worker that the tests start."""
