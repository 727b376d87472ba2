from evenweek.rate_limits.service import RateLimiter
from tests.members import create_email


def record_attempts(client, limit, attempt_count, *, email=None, client_ip=None):
    """Count attempts without hashing a password for each. An omitted `email` or `client_ip` differs every time."""
    for index in range(attempt_count):
        rate_limiter = RateLimiter(client.app_state["session_factory"], client_ip or f"198.51.100.{index}", 1)
        client.portal.call(rate_limiter.count_attempt, limit, email or create_email())
