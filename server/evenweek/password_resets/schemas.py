from typing import Annotated

from pydantic import StringConstraints

from evenweek.auth.schemas import Email, Password
from evenweek.schemas import ApiModel, Name

CODE_DIGIT_COUNT = 8


class PasswordResetRequest(ApiModel):
    email: Email


class PasswordResetResponse(ApiModel):
    reset_token: str


class PasswordResetConfirmation(ApiModel):
    reset_token: Name
    code: Annotated[str, StringConstraints(pattern=rf"^[0-9]{{{CODE_DIGIT_COUNT}}}$")]
    new_password: Password
