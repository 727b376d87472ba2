import json
import subprocess
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx2
from websockets.sync.client import connect

from tests.commands import build_environment, start_command
from tests.polling import wait_until
from tests.ports import find_free_port


@dataclass
class Server:
    process: subprocess.Popen
    client: httpx2.Client
    log_path: Path

    def is_healthy(self):
        try:
            return self.client.get("/health").is_success
        except httpx2.TransportError:
            return False

    def wait_for_log(self, expected_text):
        """Return the whole log once it holds `expected_text`."""
        wait_until(lambda: expected_text in self.log_path.read_text())
        return self.log_path.read_text()

    @contextmanager
    def connect_socket(self, member, query=""):
        with connect(f"ws://127.0.0.1:{self.client.base_url.port}/sync/notifications{query}", proxy=None) as websocket:
            websocket.send(json.dumps({"token": member.token}))
            websocket.recv(timeout=10)
            yield websocket


@contextmanager
def start_server(settings, output_directory, **variables):
    port = find_free_port()
    environment = build_environment(settings) | {"API_PORT": str(port)} | variables
    log_path = output_directory / "server.log"
    with (
        start_command("evenweek.serve", environment, log_path) as process,
        httpx2.Client(
            base_url=f"http://127.0.0.1:{port}", headers={"Connection": "close"}, timeout=30, trust_env=False
        ) as client,
    ):
        server = Server(process, client, log_path)
        wait_until(server.is_healthy)
        yield server
