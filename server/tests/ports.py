import socket


def find_free_port():
    # Port 0 lets the system choose.
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        return server_socket.getsockname()[1]
