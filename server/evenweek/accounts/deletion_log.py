"""The ids of deleted accounts, kept outside PostgreSQL so that restoring a backup cannot revive an account.

An entry is an empty file named after the id, which several machines can create on shared storage without locking.
"""

import os
from pathlib import Path
from uuid import UUID

UUID_GLOB = "????????-????-????-????-????????????"


def log_deletion(log_directory: Path, account_id: UUID) -> None:
    (log_directory / str(account_id)).touch()
    # A new file survives a power failure only once its directory is flushed.
    directory_descriptor = os.open(log_directory, os.O_RDONLY)
    try:
        os.fsync(directory_descriptor)
    finally:
        os.close(directory_descriptor)


def read_deleted_account_ids(log_directory: Path) -> list[UUID]:
    return [UUID(path.name) for path in log_directory.glob(UUID_GLOB)]
