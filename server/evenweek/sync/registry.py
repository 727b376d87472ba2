"""Every synced record type. A new type is a table and one entry here."""

from dataclasses import dataclass

from sqlalchemy import Table

from evenweek.accounts.models import Profile
from evenweek.accounts.schemas import ProfileContent
from evenweek.check_ins.models import CheckIn
from evenweek.check_ins.schemas import CheckInContent
from evenweek.database import get_table
from evenweek.meals.models import Favourite, OwnRecipe, PantryItem, PlanEntry, ShoppingItem
from evenweek.meals.schemas import (
    FavouriteContent,
    OwnRecipeContent,
    PantryItemContent,
    PlanEntryContent,
    ShoppingItemContent,
)
from evenweek.reminders.models import DeviceRegistration, Reminder
from evenweek.reminders.schemas import DeviceRegistrationContent, ReminderContent
from evenweek.schemas import ApiModel
from evenweek.sync.models import SyncedRow
from evenweek.training.models import Enrollment, ScheduleOverride, SetEntry, WorkoutSession
from evenweek.training.schemas import EnrollmentContent, ScheduleOverrideContent, SetEntryContent, WorkoutSessionContent


@dataclass(frozen=True)
class RecordType:
    row_model: type[SyncedRow]
    content_model: type[ApiModel]

    @property
    def table(self) -> Table:
        return get_table(self.row_model)


RECORD_TYPES = {
    "profile": RecordType(Profile, ProfileContent),
    "ownRecipe": RecordType(OwnRecipe, OwnRecipeContent),
    "favourite": RecordType(Favourite, FavouriteContent),
    "planEntry": RecordType(PlanEntry, PlanEntryContent),
    "shoppingItem": RecordType(ShoppingItem, ShoppingItemContent),
    "pantryItem": RecordType(PantryItem, PantryItemContent),
    "enrollment": RecordType(Enrollment, EnrollmentContent),
    "scheduleOverride": RecordType(ScheduleOverride, ScheduleOverrideContent),
    "workoutSession": RecordType(WorkoutSession, WorkoutSessionContent),
    "setEntry": RecordType(SetEntry, SetEntryContent),
    "checkIn": RecordType(CheckIn, CheckInContent),
    "reminder": RecordType(Reminder, ReminderContent),
    "deviceRegistration": RecordType(DeviceRegistration, DeviceRegistrationContent),
}
