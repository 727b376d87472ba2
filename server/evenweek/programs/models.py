from evenweek.content.models import ContentRow
from evenweek.programs.schemas import ProgramFields


class CatalogProgram(ProgramFields, ContentRow, table=True):
    __tablename__ = "catalog_programs"
