"""Password hashes and single-use codes."""

import re
import secrets
from functools import cache
from hashlib import sha256

from anyio import CapacityLimiter, to_thread
from pwdlib import PasswordHash

# Without the look-alikes 0, 1, I and O; 16 characters hold 80 bits.
CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
CODE_GROUP_COUNT = 4
CODE_GROUP_LENGTH = 4

password_hasher = PasswordHash.recommended()
# Each argon2 hash takes 64 MiB and several threads, so a burst of sign-ins has to queue.
hashing_limiter = CapacityLimiter(1)


async def hash_password(password: str) -> str:
    return await to_thread.run_sync(password_hasher.hash, password, limiter=hashing_limiter)


@cache
def get_decoy_hash() -> str:
    return password_hasher.hash(secrets.token_hex())


async def verify_password(password: str, password_hash: str | None) -> bool:
    """A `password_hash` of None takes as long as a mismatch, to hide unknown addresses."""
    return await to_thread.run_sync(
        lambda: password_hasher.verify(password, password_hash or get_decoy_hash()),
        limiter=hashing_limiter,
    )


def generate_code() -> str:
    return "-".join(
        "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_GROUP_LENGTH))
        for _ in range(CODE_GROUP_COUNT)
    )


def hash_code(code: str) -> str:
    """Case, spaces and hyphens are ignored, because people type these codes."""
    return sha256(re.sub(r"[\s-]", "", code).upper().encode()).hexdigest()
