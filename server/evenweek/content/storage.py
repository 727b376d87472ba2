from pydantic.alias_generators import to_snake
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from evenweek.content.models import ContentRow
from evenweek.database import get_table
from evenweek.schemas import ApiModel

ColumnValues = dict[str, object]


def build_column_values(content: ApiModel) -> ColumnValues:
    """Key the fields of `content` by column name. Nested objects keep their camelCase keys."""
    return {to_snake(key): value for key, value in content.model_dump().items()}


async def save_edited_row(session: AsyncSession, model: type[ContentRow], row: ColumnValues) -> None:
    await upsert_rows(session, model, [row], is_edited=True)


async def replace_bundled_rows(session: AsyncSession, model: type[ContentRow], rows: list[ColumnValues]) -> None:
    """Make the table of `model` equal to `rows`, apart from the rows that an editor wrote."""
    await upsert_rows(session, model, rows, is_edited=False)
    await session.exec(delete(model).where(~col(model.is_edited), col(model.id).not_in([row["id"] for row in rows])))


async def upsert_rows(
    session: AsyncSession, model: type[ContentRow], rows: list[ColumnValues], *, is_edited: bool
) -> None:
    table = get_table(model)
    statement = insert(table)
    statement = statement.on_conflict_do_update(
        index_elements=table.primary_key,
        set_=statement.excluded,
        where=statement.excluded.is_edited | ~table.c.is_edited,
    )
    await session.exec(statement, params=[row | {"is_edited": is_edited} for row in rows])
