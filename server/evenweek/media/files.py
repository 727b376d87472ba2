"""Image files are named after a hash of their bytes, so the content of a URL never changes."""

import hashlib
import os
from pathlib import Path
from uuid import uuid4

FILE_NAME_PATTERN = r"^[0-9a-f]{32}\.webp$"


def build_file_name(webp_bytes: bytes) -> str:
    return f"{hashlib.sha256(webp_bytes).hexdigest()[:32]}.webp"


def write_file_atomically(path: Path, content: bytes) -> None:
    """A concurrent reader must never receive a partial file, which clients would cache permanently."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4().hex}.tmp")
    try:
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            # A power loss could otherwise keep the rename and lose the content.
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
