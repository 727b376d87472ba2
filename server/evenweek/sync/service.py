from dataclasses import dataclass

from sqlmodel.ext.asyncio.session import AsyncSession

from evenweek.accounts.locking import lock_account
from evenweek.accounts.models import Account
from evenweek.sync.cursor import format_cursor, parse_cursor
from evenweek.sync.notifications import publish_change
from evenweek.sync.pull import pull_changes
from evenweek.sync.push import push_changes
from evenweek.sync.schemas import SyncRequest, SyncSummary
from evenweek.sync.validation import validate_changes


@dataclass(frozen=True)
class SyncResult:
    summary: SyncSummary
    changes_json: list[str]

    def to_json(self) -> str:
        summary_members = self.summary.model_dump_json()[1:-1]
        return f'{{{summary_members},"changes":[{",".join(self.changes_json)}]}}'


async def exchange_changes(session: AsyncSession, account: Account, request: SyncRequest, limit: int) -> SyncResult:
    valid_changes, rejected_records = validate_changes(request.changes)
    if valid_changes:
        account = await lock_account(session, account.id)
    cursor_version = parse_cursor(account, request.cursor)
    version_before_push = account.sync_version

    stored_changes_json = await push_changes(session, account, valid_changes)
    if len(stored_changes_json) < len(valid_changes):
        await publish_change(session, account.id)

    page = await pull_changes(
        session, account.id, after_version=cursor_version, until_version=version_before_push, limit=limit
    )
    has_more = page.last_version < version_before_push
    # Versions above version_before_push are this request's own records, so a complete pull skips them.
    next_version = page.last_version if has_more else account.sync_version
    summary = SyncSummary(
        cursor=format_cursor(account, next_version),
        has_more=has_more,
        progress=next_version / account.sync_version,
        rejected_records=rejected_records,
    )
    return SyncResult(summary, stored_changes_json + page.changes_json)
