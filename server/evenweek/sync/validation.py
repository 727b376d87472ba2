from dataclasses import dataclass

from pydantic import ValidationError

from evenweek.errors import format_validation_errors
from evenweek.schemas import ApiModel
from evenweek.sync.registry import RECORD_TYPES
from evenweek.sync.schemas import PushedChange, RejectedRecord


@dataclass(frozen=True)
class ValidChange:
    type: str
    id: str
    updated_at: int
    content: ApiModel | None


def validate_changes(changes: list[PushedChange]) -> tuple[list[ValidChange], list[RejectedRecord]]:
    valid_changes = []
    rejected_records = []
    for change in deduplicate_changes(changes):
        if change.type not in RECORD_TYPES:
            rejected_records.append(reject_change(change, f"type: unknown record type {change.type!r}"))
            continue
        content_model = RECORD_TYPES[change.type].content_model
        try:
            content = None if change.content is None else content_model.model_validate(change.content)
        except ValidationError as error:
            rejected_records.append(reject_change(change, format_validation_errors(error.errors())))
        else:
            valid_changes.append(ValidChange(change.type, change.id, change.updated_at, content))
    return valid_changes, rejected_records


def deduplicate_changes(changes: list[PushedChange]) -> list[PushedChange]:
    """Keep the newest change of each record."""
    oldest_first = sorted(changes, key=lambda change: change.updated_at)
    return list({(change.type, change.id): change for change in oldest_first}.values())


def reject_change(change: PushedChange, reason: str) -> RejectedRecord:
    return RejectedRecord(type=change.type, id=change.id, updated_at=change.updated_at, reason=reason)
