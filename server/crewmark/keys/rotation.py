"""Re-encrypts every column value under the first of ENCRYPTION_KEYS.

Each batch commits by itself and values under that key are skipped, so the rotation can run beside
the service and be started again after an interruption. Files have their own keys, which are column
values, so no file is rewritten.
"""

from typing import Any

from sqlalchemy import (
    Column,
    LargeBinary,
    bindparam,
    delete,
    func,
    select,
    tuple_,
    type_coerce,
    update,
)
from sqlmodel import SQLModel, col

from crewmark.core.database import begin_transaction, fetch_rows
from crewmark.core.encryption import KEY_ID_BYTES, EncryptedBytes, EncryptedJson, get_keyring
from crewmark.keys.models import UsedKey
from crewmark.keys.registry import register_active_key

BATCH_SIZE = 500


def list_encrypted_columns() -> list[Column[Any]]:
    return [
        column
        for table in SQLModel.metadata.tables.values()
        for column in table.columns
        if isinstance(column.type, EncryptedBytes | EncryptedJson)
    ]


async def rotate_column(column: Column[Any]) -> int:
    keyring = get_keyring()
    primary_key = list(column.table.primary_key)
    ciphertext = type_coerce(column, LargeBinary)
    stale_rows = (
        select(ciphertext, *primary_key)
        .where(func.substr(ciphertext, 1, KEY_ID_BYTES) != keyring.active_key_id)
        .order_by(*primary_key)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True)
    )
    key_names = [f"key_{index}" for index in range(len(primary_key))]
    rewrite = (
        update(column.table)
        .where(*(key == bindparam(name) for key, name in zip(primary_key, key_names, strict=True)))
        .values({column: type_coerce(bindparam("ciphertext", type_=LargeBinary), LargeBinary)})
    )
    rotated_count, next_batch = 0, stale_rows
    while True:
        async with begin_transaction() as db:
            rows = await fetch_rows(db, next_batch)
            if not rows:
                return rotated_count
            parameters = [
                dict(zip(key_names, key_values, strict=True))
                | {"ciphertext": keyring.encrypt_value(keyring.decrypt_value(value))}
                for value, *key_values in rows
            ]
            await db.exec(rewrite, params=parameters)
        rotated_count += len(rows)
        next_batch = stale_rows.where(tuple_(*primary_key) > tuple(rows[-1][1:]))


async def rotate_keys() -> dict[str, int]:
    """Return the number of re-encrypted values by column."""
    await register_active_key()
    counts = {str(column): await rotate_column(column) for column in list_encrypted_columns()}
    async with begin_transaction() as db:
        await db.exec(delete(UsedKey).where(col(UsedKey.key_id) != get_keyring().active_key_id))
    return counts
