import operator
from functools import reduce
from typing import Annotated, Any, Literal

from pydantic import StringConstraints, create_model
from sqlmodel import Field

from evenweek.schemas import ApiModel, Name, RecordId, TimestampMs
from evenweek.sync.registry import RECORD_TYPES, RecordType

MAX_PUSH_COUNT = 500

Cursor = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{32}\.[0-9]{1,18}$")]


class ChangeKey(ApiModel):
    """Identifies one write of one record."""

    type: Name
    id: RecordId
    updated_at: TimestampMs


class PushedChange(ChangeKey):
    # Validated per record afterwards, so that one invalid record does not block the rest.
    content: dict[str, Any] | None = Field(description="Null deletes the record.")


class RejectedRecord(ChangeKey):
    reason: str


class SyncRequest(ApiModel):
    cursor: Cursor | None
    changes: list[PushedChange] = Field(max_length=MAX_PUSH_COUNT)


class SyncSummary(ApiModel):
    cursor: str
    has_more: bool
    progress: float = Field(description="The share of the account's history that the cursor covers, from 0 to 1.")
    rejected_records: list[RejectedRecord]


class SocketAuthentication(ApiModel):
    token: Name


def create_change_model(type_name: str, record_type: RecordType) -> type[ChangeKey]:
    fields: dict[str, Any] = {"type": Literal[type_name], "content": record_type.content_model | None}
    return create_model(f"{record_type.row_model.__name__}Change", __base__=ChangeKey, **fields)


# These models only describe the response in the OpenAPI file, from which the app takes its record types.
AnyChange: Any = reduce(operator.or_, [create_change_model(*entry) for entry in RECORD_TYPES.items()])
SyncResponse = create_model("SyncResponse", __base__=SyncSummary, changes=(list[AnyChange], ...))
