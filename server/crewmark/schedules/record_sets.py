from typing import Any

from pydantic_core import to_jsonable_python
from sqlalchemy import TableValuedAlias, column, func, literal
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import SQLModel


def build_record_set(rows: list[dict[str, Any]]) -> TableValuedAlias:
    """Pass non-empty `rows` to SQL in one parameter. Their keys are columns of `Occurrence`."""
    table = SQLModel.metadata.tables["schedule_occurrences"]
    columns = [column(name, table.c[name].type) for name in rows[0]]
    records = func.jsonb_to_recordset(literal(to_jsonable_python(rows), JSONB))
    return records.table_valued(*columns).render_derived(with_types=True)
