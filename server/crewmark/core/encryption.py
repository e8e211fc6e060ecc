"""Encryption at rest with AES-256-GCM.

A sealed value is `nonce (12 bytes) | ciphertext | tag (16 bytes)`. A column value is a sealed
value prefixed with the 4-byte id of its key, so that earlier keys still decrypt after a rotation.
"""

import secrets
from functools import cache
from hashlib import sha256
from typing import Any

import orjson
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from sqlalchemy import Dialect, LargeBinary, TypeDecorator

from crewmark.core.settings import get_settings

KEY_ID_BYTES = 4
NONCE_BYTES = 12
SEAL_OVERHEAD_BYTES = NONCE_BYTES + 16


class UnknownKeyError(RuntimeError):
    pass


def seal_bytes(cipher: AESGCM, plaintext: bytes, associated_data: bytes | None = None) -> bytes:
    nonce = secrets.token_bytes(NONCE_BYTES)
    return nonce + cipher.encrypt(nonce, plaintext, associated_data)


def unseal_bytes(cipher: AESGCM, sealed: bytes, associated_data: bytes | None = None) -> bytes:
    return cipher.decrypt(sealed[:NONCE_BYTES], sealed[NONCE_BYTES:], associated_data)


class Keyring:
    """Encrypts with the first key and decrypts with any."""

    def __init__(self, keys: list[bytes]) -> None:
        self.ciphers = {sha256(key).digest()[:KEY_ID_BYTES]: AESGCM(key) for key in keys}
        self.active_key_id = next(iter(self.ciphers))

    def encrypt_value(self, plaintext: bytes) -> bytes:
        return self.active_key_id + seal_bytes(self.ciphers[self.active_key_id], plaintext)

    def decrypt_value(self, value: bytes) -> bytes:
        key_id = value[:KEY_ID_BYTES]
        if key_id not in self.ciphers:
            raise UnknownKeyError(f"ENCRYPTION_KEYS has no key with id {key_id.hex()}")
        return unseal_bytes(self.ciphers[key_id], value[KEY_ID_BYTES:])


@cache
def get_keyring() -> Keyring:
    return Keyring(get_settings().encryption_keys)


class EncryptedBytes(TypeDecorator[bytes]):
    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: bytes | None, dialect: Dialect) -> bytes | None:
        return None if value is None else get_keyring().encrypt_value(value)

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> bytes | None:
        return None if value is None else get_keyring().decrypt_value(value)


class EncryptedJson(TypeDecorator[Any]):
    """Any JSON value, a plain string included."""

    impl = EncryptedBytes
    cache_ok = True

    def process_bind_param(self, value: Any, dialect: Dialect) -> bytes | None:
        return None if value is None else orjson.dumps(value)

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> Any:
        return None if value is None else orjson.loads(value)
