"""Gives an account that a restore lost its id again, so that its phones resume and upload their records.

A phone opens its records for whoever signs in with their account id, so a caller must never be able to choose an id.
It is a hash of the email and a random recovery key, which the server shares only as the prefix of the account's tokens.
"""

import re
import secrets
from pathlib import Path
from uuid import UUID

from anyio import to_thread
from sqlmodel.ext.asyncio.session import AsyncSession

from evenweek.accounts.deletion_log import is_deletion_logged
from evenweek.accounts.models import Account, PendingDeletion
from evenweek.digests import calculate_sha256


def generate_recovery_key() -> str:
    return secrets.token_hex(16)


def parse_recovery_key(token: str) -> str | None:
    match = re.match(r"([0-9a-f]{32})\.", token)
    return match.group(1) if match else None


def derive_account_id(email: str, recovery_key: str) -> UUID:
    return UUID(calculate_sha256(f"{recovery_key}:{email}")[:32], version=4)


async def choose_recovery_key(
    session: AsyncSession, deletion_log_directory: Path, email: str, previous_token: str | None
) -> str:
    """Return the key in `previous_token` unless its account exists or was deleted, and a new key otherwise."""
    previous_key = parse_recovery_key(previous_token or "")
    if previous_key is None:
        return generate_recovery_key()

    previous_id = derive_account_id(email, previous_key)
    # The checks follow the order of a deletion's steps, so that a concurrent deletion is seen by one of them.
    is_id_taken = (
        await session.get(Account, previous_id) is not None
        or await session.get(PendingDeletion, previous_id) is not None
        or await to_thread.run_sync(is_deletion_logged, deletion_log_directory, previous_id)
    )
    return generate_recovery_key() if is_id_taken else previous_key
