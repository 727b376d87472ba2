import secrets

from anyio import CapacityLimiter, to_thread
from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher

# Argon2 is slow by design: it runs off the event loop, and on one thread so that other requests keep a core.
password_hasher = PasswordHash([Argon2Hasher(parallelism=1)])
hashing_limiter = CapacityLimiter(1)
DUMMY_HASH = password_hasher.hash(secrets.token_urlsafe())


async def hash_password(password: str) -> str:
    return await to_thread.run_sync(password_hasher.hash, password, limiter=hashing_limiter)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Take the same time when `password_hash` is None, so that timing does not reveal an unknown email."""
    return await to_thread.run_sync(
        password_hasher.verify, password, password_hash or DUMMY_HASH, limiter=hashing_limiter
    )
