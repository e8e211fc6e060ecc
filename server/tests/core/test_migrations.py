import sys

from alembic import command
from alembic.config import Config


def test_migrations_match_the_models(capsys):
    config = Config("alembic.ini", stdout=sys.stdout)

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out
