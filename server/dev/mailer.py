import json
import time
from dataclasses import asdict, dataclass
from pathlib import Path

from evenweek.mail import Mail
from evenweek.media.files import write_file_atomically


@dataclass(frozen=True)
class FileMailer:
    """Prints each mail, and writes it to `output_directory` as TIMESTAMP.json for browser tests to read."""

    output_directory: Path

    async def send_mail(self, mail: Mail) -> None:
        print(f"To: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.body}", flush=True)
        write_file_atomically(self.output_directory / f"{time.time_ns()}.json", json.dumps(asdict(mail)).encode())
