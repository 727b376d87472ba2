"""The ids of deleted accounts, kept outside PostgreSQL so that restoring a backup cannot recreate an account.

An entry is a file named after the id, which several machines can create on shared storage without locking. It lists the
account's token hashes, so that a phone that signed in after the backup also learns of the deletion.
"""

import os
from collections.abc import Sequence
from pathlib import Path
from uuid import UUID

UUID_GLOB = "????????-????-????-????-????????????"


def log_deletion(log_directory: Path, account_id: UUID, token_hashes: Sequence[str] = ()) -> None:
    with (log_directory / str(account_id)).open("a") as entry_file:
        entry_file.writelines(f"{token_hash}\n" for token_hash in token_hashes)
        entry_file.flush()
        os.fsync(entry_file)
    # A new file survives a power failure only once its directory is flushed.
    directory_descriptor = os.open(log_directory, os.O_RDONLY)
    try:
        os.fsync(directory_descriptor)
    finally:
        os.close(directory_descriptor)


def read_deleted_account_ids(log_directory: Path) -> list[UUID]:
    return [UUID(path.name) for path in log_directory.glob(UUID_GLOB)]


def read_token_hashes(log_directory: Path, account_id: UUID) -> list[str]:
    return (log_directory / str(account_id)).read_text().split()


def is_deletion_logged(log_directory: Path, account_id: UUID) -> bool:
    return (log_directory / str(account_id)).exists()
