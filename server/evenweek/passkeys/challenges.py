import secrets
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from pydantic import ValidationError
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession
from webauthn import base64url_to_bytes

from evenweek.errors import ApiError
from evenweek.passkeys.models import PasskeyChallenge
from evenweek.passkeys.schemas import AuthenticatorResponse, ClientData

CHALLENGE_LIFETIME_MS = 5 * 60 * 1000


def create_challenge(session: AsyncSession, user_id: UUID | None) -> bytes:
    challenge = secrets.token_bytes(32)
    expires_at = datetime.now(UTC) + timedelta(milliseconds=CHALLENGE_LIFETIME_MS)
    session.add(PasskeyChallenge(challenge=challenge, user_id=user_id, expires_at=expires_at))
    return challenge


async def consume_challenge(session: AsyncSession, response: AuthenticatorResponse, user_id: UUID | None) -> bytes:
    """Delete and return the challenge that `response` answers, which must have been created for `user_id`."""
    challenge = parse_challenge(response)
    result = await session.exec(
        delete(PasskeyChallenge).where(
            col(PasskeyChallenge.challenge) == challenge,
            col(PasskeyChallenge.user_id) == user_id,
            col(PasskeyChallenge.expires_at) > datetime.now(UTC),
        )
    )
    if result.rowcount == 0:
        raise ApiError(HTTPStatus.BAD_REQUEST, "invalid_challenge", "challenge is unknown, expired or already used")
    return challenge


def parse_challenge(response: AuthenticatorResponse) -> bytes:
    try:
        client_data = ClientData.model_validate_json(base64url_to_bytes(response.client_data_json))
    except ValidationError:
        message = "clientDataJSON must encode a JSON object with a challenge"
        raise ApiError(HTTPStatus.BAD_REQUEST, "invalid_challenge", message) from None
    return base64url_to_bytes(client_data.challenge)
