from dataclasses import dataclass


@dataclass(frozen=True)
class RateLimit:
    name: str
    window_minutes: int
    max_per_ip: int
    max_per_email: int | None = None
    max_per_email_and_ip: int | None = None


FAILED_LOGIN_LIMIT = RateLimit(
    "failed logins", window_minutes=15, max_per_email_and_ip=10, max_per_email=50, max_per_ip=100
)
RESET_MAIL_LIMIT = RateLimit("reset mails", window_minutes=60, max_per_email_and_ip=3, max_per_email=10, max_per_ip=30)
SIGN_UP_LIMIT = RateLimit("sign-ups", window_minutes=60, max_per_ip=30)
PASSKEY_CHALLENGE_LIMIT = RateLimit("passkey challenges", window_minutes=15, max_per_ip=300)
