from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from evenweek.schemas import ApiModel, Name


def check_no_encoded_word(email: str) -> str:
    """Mail software decodes an RFC 2047 encoded word, which would turn `email` into another address."""
    if "=?" in email:
        raise ValueError("email must not contain =?")
    return email


Email = Annotated[EmailStr, AfterValidator(str.lower), AfterValidator(check_no_encoded_word)]
Password = Annotated[str, StringConstraints(min_length=8, max_length=128)]


class Credentials(ApiModel):
    email: Email
    password: Password


class SignUpRequest(Credentials):
    previous_token: Name | None = Field(
        default=None,
        description="The phone's last token for this email. If a restore lost that account, it gets its id again.",
    )


class PasswordChange(ApiModel):
    current_password: Password
    new_password: Password


class AuthResponse(ApiModel):
    token: str
    account_id: UUID
    email: str
