"""Store the locale of an archive"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("archives", sa.Column("locale", sa.String(), server_default="en", nullable=False))


def downgrade() -> None:
    op.drop_column("archives", "locale")
