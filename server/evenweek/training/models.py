from evenweek.sync.models import SyncedRow, configure_synced_table
from evenweek.training.schemas import EnrollmentContent, ScheduleOverrideContent, SetEntryContent, WorkoutSessionContent


@configure_synced_table
class Enrollment(EnrollmentContent, SyncedRow, table=True):
    __tablename__ = "enrollments"


@configure_synced_table
class ScheduleOverride(ScheduleOverrideContent, SyncedRow, table=True):
    __tablename__ = "schedule_overrides"


@configure_synced_table
class WorkoutSession(WorkoutSessionContent, SyncedRow, table=True):
    __tablename__ = "workout_sessions"


@configure_synced_table
class SetEntry(SetEntryContent, SyncedRow, table=True):
    __tablename__ = "set_entries"
