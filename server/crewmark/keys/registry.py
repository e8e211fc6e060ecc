from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select

from crewmark.core.database import begin_transaction
from crewmark.core.encryption import UnknownKeyError, get_keyring
from crewmark.keys.models import UsedKey


async def register_active_key() -> None:
    """Run at start-up: a process with the wrong keys stops before it can write anything."""
    keyring = get_keyring()
    async with begin_transaction() as db:
        if missing_ids := set(await db.exec(select(UsedKey.key_id))) - keyring.ciphers.keys():
            names = ", ".join(key_id.hex() for key_id in missing_ids)
            raise UnknownKeyError(f"ENCRYPTION_KEYS lacks the keys that the data uses: {names}")
        await db.exec(insert(UsedKey).values(key_id=keyring.active_key_id).on_conflict_do_nothing())
