"""Checks PostgreSQL and Redis and creates the database. `--reset` drops it first."""

import os
import sys

import psycopg
import redis
from psycopg import sql
from sqlalchemy import make_url


def create_database(database_url: str, *, reset: bool) -> None:
    url = make_url(database_url)
    maintenance_url = url.set(database="postgres").render_as_string(hide_password=False)
    name = sql.Identifier(url.database or "")
    with psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5) as connection:
        if reset:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if not connection.execute(query, [url.database]).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {}").format(name))


def main() -> None:
    try:
        create_database(os.environ["DATABASE_URL"], reset="--reset" in sys.argv)
    except psycopg.Error as error:
        sys.exit(f"PostgreSQL is not usable at DATABASE_URL: {str(error).splitlines()[0]}")
    try:
        redis.Redis.from_url(os.environ["REDIS_URL"], socket_connect_timeout=5).ping()
    except redis.RedisError as error:
        sys.exit(f"Redis is not reachable at REDIS_URL: {error}")


if __name__ == "__main__":
    main()
