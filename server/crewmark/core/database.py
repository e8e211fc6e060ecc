"""The database engine and the one transaction of each request or job."""

from collections.abc import AsyncIterator, Awaitable, Callable, Mapping, Sequence
from contextlib import asynccontextmanager
from enum import StrEnum
from functools import cache
from typing import Annotated, Any, TypeVar

from fastapi import Depends
from sqlalchemy import (
    ARRAY,
    BindParameter,
    Connection,
    Enum,
    Executable,
    Row,
    Uuid,
    bindparam,
    event,
)
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from crewmark.core.errors import NotFoundError
from crewmark.core.settings import get_settings

# Overflow connections would be opened and closed over and over under sustained load.
POOL_SIZE = 15
# Compiling a plan takes longer than it saves on any statement here, and the default page cost
# assumes a rotating disk, which makes the planner scan whole tables instead of using an index.
PLANNER_OPTIONS = "-c jit=off -c random_page_cost=1.1"

ExecutableT = TypeVar("ExecutableT", bound=Executable)
RecordT = TypeVar("RecordT", bound=SQLModel)
AnyRow = Row[*tuple[Any, ...]]

SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}

# Typed as Any because SQLModel annotates `sa_type` as a class but accepts an instance.
UUID_ARRAY: Any = ARRAY(Uuid)


def create_enum_type(enum_class: type[StrEnum]) -> Any:
    """Store an enum's values as text, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=40,
        values_callable=lambda members: [member.value for member in members],
    )


def mark_prepared(statement: ExecutableT) -> ExecutableT:
    """Let PostgreSQL reuse the plan of a statement that is built once and run very often.

    Other statements are planned for their values each time: one plan cannot suit both a site with
    50 rows and an organisation with 500,000.
    """
    return statement.execution_options(is_prepared=True)


def set_prepare_threshold(*, conn: Connection, context: Any, **_: Any) -> None:
    is_prepared = context.execution_options.get("is_prepared", False)
    driver_connection: Any = conn.connection.driver_connection
    driver_connection.prepare_threshold = 0 if is_prepared else None


@cache
def get_engine() -> AsyncEngine:
    engine = create_async_engine(
        get_settings().database_url,
        pool_size=POOL_SIZE,
        max_overflow=0,
        hide_parameters=True,
        connect_args={"options": PLANNER_OPTIONS},
    )
    event.listen(engine.sync_engine, "before_cursor_execute", set_prepare_threshold, named=True)
    return engine


@asynccontextmanager
async def begin_transaction() -> AsyncIterator[AsyncSession]:
    """Commit when the block ends without an exception, then run the post-commit callbacks."""
    async with AsyncSession(get_engine(), expire_on_commit=False) as db:
        yield db
        await db.commit()
    for callback in db.info.get("post_commit_callbacks", []):
        await callback()


def run_after_commit(db: AsyncSession, callback: Callable[[], Awaitable[None]]) -> None:
    """`callback` must handle its own errors: the transaction cannot roll back by then."""
    db.info.setdefault("post_commit_callbacks", []).append(callback)


async def provide_transaction() -> AsyncIterator[AsyncSession]:
    async with begin_transaction() as db:
        yield db


# scope="function" commits before the response is sent, so a failed commit is not a 200.
Database = Annotated[AsyncSession, Depends(provide_transaction, scope="function")]


async def add_record(db: AsyncSession, record: RecordT) -> RecordT:
    """Insert at once: without ORM relationships, a deferred flush ignores foreign key order."""
    db.add(record)
    await db.flush()
    return record


async def fetch_record(db: AsyncSession, statement: SelectOfScalar[RecordT]) -> RecordT:
    """Return the one record that `statement` selects, or raise NotFoundError."""
    record = (await db.exec(statement)).first()
    if record is None:
        raise NotFoundError(statement.column_descriptions[0]["name"])
    return record


def bind_columns(model: type[SQLModel], prefix: str = "") -> dict[str, BindParameter[Any]]:
    """A typed parameter for each column of `model`, named `prefix` + the column's name."""
    columns = SQLModel.metadata.tables[str(model.__tablename__)].columns
    return {column.name: bindparam(prefix + column.name, type_=column.type) for column in columns}


async def fetch_rows(
    db: AsyncSession, statement: Executable, parameters: Mapping[str, Any] | None = None
) -> Sequence[AnyRow]:
    """Return plain rows, without the cost of ORM objects."""
    await db.flush()
    connection = await db.connection()
    return (await connection.execute(statement, parameters)).all()


def convert_to_dicts(rows: Sequence[AnyRow]) -> list[dict[str, Any]]:
    """Several times faster than `Row._asdict` on each row."""
    names = rows[0]._fields if rows else ()
    return [dict(zip(names, row, strict=True)) for row in rows]
