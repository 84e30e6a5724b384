"""Argon2 hashing, run in a thread so that it does not block the event loop."""

import secrets
from asyncio import to_thread
from unicodedata import normalize

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from argon2.profiles import RFC_9106_LOW_MEMORY

password_hasher = PasswordHasher.from_parameters(RFC_9106_LOW_MEMORY)

# Verified when there is no real hash, so the response time does not reveal which emails exist.
DUMMY_PASSWORD_HASH = password_hasher.hash(secrets.token_urlsafe())


def normalize_password(password: str) -> str:
    """Keyboards differ in whether they send "ñ" as one code point or two."""
    return normalize("NFC", password)


async def hash_password(password: str) -> str:
    return await to_thread(password_hasher.hash, normalize_password(password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    try:
        return await to_thread(
            password_hasher.verify,
            password_hash or DUMMY_PASSWORD_HASH,
            normalize_password(password),
        )
    except VerifyMismatchError:
        return False
