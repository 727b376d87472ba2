"""Runs the production commands as an operator does: in their own process, with settings in the environment."""

import os
import subprocess
import sys
from contextlib import contextmanager

from dev.databases import SERVER_DIRECTORY
from tests.ports import find_free_port


def build_environment(settings):
    """Return the required variables, with Redis and SMTP on ports where nothing listens."""
    return {
        "DATABASE_URL": settings.database_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "DELETION_LOG_DIRECTORY": str(settings.deletion_log_directory),
        "PASSKEY_DOMAIN": settings.passkey_domain,
        "REDIS_URL": f"redis://127.0.0.1:{find_free_port()}",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(find_free_port()),
        "SMTP_SENDER": "hello@example.com",
    }


@contextmanager
def start_command(module_name, environment, log_path):
    arguments = [sys.executable, "-m", module_name]
    with (
        log_path.open("w") as log_file,
        subprocess.Popen(
            arguments, cwd=SERVER_DIRECTORY, env=os.environ | environment, stdout=log_file, stderr=log_file
        ) as process,
    ):
        try:
            yield process
        finally:
            process.terminate()


def run_command(module_name, environment, output_directory):
    """Return the exit status and the lines of output."""
    log_path = output_directory / "command.log"
    with start_command(module_name, environment, log_path) as process:
        return process.wait(timeout=60), log_path.read_text().splitlines()
