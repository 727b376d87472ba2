from sqlmodel import Field, SQLModel

CONTENT_ID_PATTERN = r"^[a-z0-9][a-z0-9-]{0,79}$"


class ContentRow(SQLModel):
    """The columns of a table that both the content loader and the editor's API write."""

    id: str = Field(primary_key=True)
    # Set by the editor's API. The content loader leaves such a row alone.
    is_edited: bool = False
