from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, StringConstraints

from evenweek.schemas import ApiModel

Email = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[str, StringConstraints(min_length=8, max_length=128)]


class Credentials(ApiModel):
    email: Email
    password: Password


class PasswordChange(ApiModel):
    current_password: Password
    new_password: Password


class AuthResponse(ApiModel):
    token: str
    account_id: UUID
    email: str
