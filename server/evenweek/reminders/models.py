from evenweek.reminders.schemas import DeviceRegistrationContent, ReminderContent
from evenweek.sync.models import SyncedRow, configure_synced_table


@configure_synced_table
class Reminder(ReminderContent, SyncedRow, table=True):
    __tablename__ = "reminders"


@configure_synced_table
class DeviceRegistration(DeviceRegistrationContent, SyncedRow, table=True):
    __tablename__ = "device_registrations"
