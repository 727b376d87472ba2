"""The base model and the field types that every feature shares."""

from typing import Annotated, Generic, TypeVar

from pydantic import BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel
from sqlmodel import SQLModel

# PostgreSQL cannot store NUL. Any string constraint also makes Pydantic refuse lone surrogates.
StorableText = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
Name = Annotated[StorableText, StringConstraints(min_length=1, max_length=120)]
RecordId = Annotated[StorableText, StringConstraints(min_length=1, max_length=200)]

# Milliseconds since the Unix epoch, up to JavaScript's largest safe integer.
TimestampMs = Annotated[int, Field(ge=0, le=2**53 - 1)]
# 0 is Sunday.
Weekday = Annotated[int, Field(ge=0, le=6)]

ItemT = TypeVar("ItemT")


class ApiModel(SQLModel):
    """A body with camelCase keys. Unknown keys are refused, so that no field is dropped unnoticed."""

    model_config = {
        "alias_generator": to_camel,
        "validate_by_name": True,
        "serialize_by_alias": True,
        "extra": "forbid",
        "allow_inf_nan": False,
    }


class Page(BaseModel, Generic[ItemT]):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)

    items: list[ItemT]
    next_cursor: str | None
