from evenweek.check_ins.schemas import CheckInContent
from evenweek.sync.models import SyncedRow, configure_synced_table


@configure_synced_table
class CheckIn(CheckInContent, SyncedRow, table=True):
    __tablename__ = "check_ins"
