from collections.abc import AsyncIterator
from datetime import UTC, datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from evenweek.accounts.models import Account
from evenweek.accounts.schemas import AccountResponse
from evenweek.export.sections import QUERIES_BY_SECTION

FORMAT_VERSION = 1
ROWS_PER_CHUNK = 200


async def stream_export(session: AsyncSession, account: Account) -> AsyncIterator[str]:
    """Yield a JSON document with one item a line, without holding more than ROWS_PER_CHUNK items in memory."""
    yield (
        f'{{\n  "formatVersion": {FORMAT_VERSION},\n'
        f'  "exportedAt": "{datetime.now(UTC).isoformat(timespec="seconds")}",\n'
        f'  "account": {AccountResponse.model_validate(account).model_dump_json()}'
    )
    for section_name, query in QUERIES_BY_SECTION.items():
        yield f',\n  "{section_name}": ['
        async for chunk in stream_items(session, query, account.id):
            yield chunk
        yield "\n  ]"
    yield "\n}\n"


async def stream_items(session: AsyncSession, query: SelectOfScalar[str], user_id: UUID) -> AsyncIterator[str]:
    result = await session.stream_scalars(query, {"user_id": user_id}, execution_options={"yield_per": ROWS_PER_CHUNK})
    separator = ""
    async for items_json in result.partitions():
        yield separator + ",".join(f"\n    {item_json}" for item_json in items_json)
        separator = ","
