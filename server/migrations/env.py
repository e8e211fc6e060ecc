from typing import Any, Literal

from alembic import context
from sqlalchemy import TypeDecorator, create_engine
from sqlmodel import SQLModel

import crewmark.main  # noqa: F401 (importing the app registers every table)
from crewmark.core.settings import DatabaseSettings


def render_item(kind: str, item: Any, _context: Any) -> str | Literal[False]:
    """Render a decorated type as its SQL type, so that migrations import no application code."""
    if kind != "type" or not isinstance(item, TypeDecorator):
        return False
    while isinstance(item, TypeDecorator):
        item = item.impl_instance
    return f"sa.{item!r}"


engine = create_engine(DatabaseSettings().database_url)
with engine.connect() as connection:
    context.configure(connection, target_metadata=SQLModel.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
