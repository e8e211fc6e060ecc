import secrets
import sys
from uuid import uuid4

import psycopg
import pytest
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

ARCHIVE_STATEMENTS = [
    """INSERT INTO organisations (id, name, timezone, created_at)
    VALUES (%(id)s, 'Northgate', 'UTC', now())""",
    "INSERT INTO sites (id, org_id, name, active) VALUES (%(id)s, %(id)s, 'North Yard', true)",
    """INSERT INTO users (id, org_id, role, name, email, password_hash, site_ids, active,
        created_at)
    VALUES (%(id)s, %(id)s, 'admin', 'Alex', 'alex@example.com', '', '{}', true, now())""",
    """INSERT INTO archives (id, org_id, site_id, requester_id, date_from, date_to, status,
        submission_count, rendered_count, attempt_count, created_at, updated_at)
    VALUES (%(id)s, %(id)s, %(id)s, %(id)s, '2026-03-01', '2026-03-31', 'queued', 7, 0, 0,
        now(), now())""",
]


@pytest.fixture
def empty_database(database_url, monkeypatch):
    """A connection to a new database, which the migrations then address."""
    name = f"crewmark_test_{secrets.token_hex(4)}"
    url = make_url(database_url).set(database=name).render_as_string(hide_password=False)
    monkeypatch.setenv("DATABASE_URL", url)
    with psycopg.connect(database_url, autocommit=True) as maintenance:
        maintenance.execute(f"CREATE DATABASE {name}")
        with psycopg.connect(url, autocommit=True) as connection:
            yield connection
        maintenance.execute(f"DROP DATABASE {name} WITH (FORCE)")


def test_migrations_match_the_models(capsys):
    config = Config("alembic.ini", stdout=sys.stdout)

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out


def test_archive_stored_under_0001_survives_as_english(empty_database):
    command.upgrade(Config("alembic.ini"), "0001")
    parameters = {"id": uuid4()}
    for statement in ARCHIVE_STATEMENTS:
        empty_database.execute(statement, parameters)

    command.upgrade(Config("alembic.ini"), "head")

    rows = empty_database.execute("SELECT status, submission_count, locale FROM archives")
    assert rows.fetchall() == [("queued", 7, "en")]
