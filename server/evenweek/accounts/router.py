from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks

from evenweek.accounts.deletion import complete_deletions, start_deletion
from evenweek.accounts.schemas import AccountResponse
from evenweek.auth.dependencies import CurrentAccount, DetachedAccount
from evenweek.database import SessionFactoryDependency
from evenweek.services import ServicesDependency
from evenweek.settings import SettingsDependency

router = APIRouter(prefix="/me", tags=["accounts"])


@router.get("")
async def get_account(account: CurrentAccount) -> AccountResponse:
    return AccountResponse.model_validate(account)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(
    account: DetachedAccount,
    session_factory: SessionFactoryDependency,
    settings: SettingsDependency,
    services: ServicesDependency,
    background_tasks: BackgroundTasks,
) -> None:
    """Delete every row of the account at once. A job removes its photos."""
    await start_deletion(session_factory, settings, account.id)
    background_tasks.add_task(services.job_queue.enqueue_job, complete_deletions)
