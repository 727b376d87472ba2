import hashlib


def calculate_sha256(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()
