import os
import socket
from contextlib import suppress
from itertools import cycle, islice

# Port 0 lets the system choose.
FIRST_PORT, LAST_PORT = map(int, os.environ.get("TEST_PORT_RANGE", "0-0").split("-"))
PORTS = range(FIRST_PORT, LAST_PORT + 1)

# Cycling keeps two calls from returning the same port before the first caller has bound it.
port_cycle = cycle(PORTS)


def find_free_port():
    for port in islice(port_cycle, len(PORTS)):
        with suppress(OSError), socket.create_server(("127.0.0.1", port)) as server_socket:
            return server_socket.getsockname()[1]
    raise OSError(f"TEST_PORT_RANGE {FIRST_PORT}-{LAST_PORT} has no free port")
