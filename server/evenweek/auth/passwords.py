import secrets

from anyio import CapacityLimiter, to_thread
from pwdlib import PasswordHash

password_hasher = PasswordHash.recommended()
# Argon2 is slow by design: it runs off the event loop, and on few threads so that other requests keep a core.
hashing_limiter = CapacityLimiter(1)
DUMMY_HASH = password_hasher.hash(secrets.token_urlsafe())


async def hash_password(password: str) -> str:
    return await to_thread.run_sync(password_hasher.hash, password, limiter=hashing_limiter)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Take the same time when `password_hash` is None, so that timing does not reveal an unknown email."""
    return await to_thread.run_sync(
        password_hasher.verify, password, password_hash or DUMMY_HASH, limiter=hashing_limiter
    )
