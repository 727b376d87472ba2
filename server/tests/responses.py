from concurrent.futures import ThreadPoolExecutor


def get_error(response):
    return response.status_code, response.json()["code"]


def send_concurrently(send_request, request_count):
    """Return the status codes in ascending order."""
    with ThreadPoolExecutor(request_count) as executor:
        futures = [executor.submit(send_request) for _ in range(request_count)]
        return sorted(future.result().status_code for future in futures)
