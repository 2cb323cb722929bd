from contextlib import aclosing
from datetime import timedelta

from sqlalchemy import delete, exists, select, text

from dev.demo.client import DemoClient, DemoRequestError
from dev.demo.current_lunch import ensure_current_lunch
from dev.demo.data import OfficeData, load_office_data
from dev.demo.history import create_history
from dev.demo.office import create_join_requests, create_office
from noonish.clock import Clock, get_system_time
from noonish.config import Settings
from noonish.database import Base
from noonish.groups.models import Group, Membership
from noonish.notifications.models import Notification
from noonish.users.models import User

HISTORY_DURATION = timedelta(weeks=26)


async def seed_database(settings: Settings, clock: Clock = get_system_time) -> None:
    """Create the demo office if the database has no accounts, and make sure that it has a lunch in progress."""
    data = load_office_data()
    async with aclosing(DemoClient(settings, clock())) as client:
        async with client.services.database.session_factory() as session:
            has_accounts = await session.scalar(select(exists(User)))
        if has_accounts:
            await load_demo_ids(client, data)
        else:
            print("Creating the demo data…", flush=True)
            await _create_demo_data(client, data)
        try:
            await ensure_current_lunch(client, data)
        except DemoRequestError as error:
            # Developers can remove demo members and restaurants in the app. The server must still start.
            print(f"The demo lunch is incomplete; drop the database to restore it. Cause: {error}")


async def _create_demo_data(client: DemoClient, data: OfficeData) -> None:
    now = client.now
    engine = client.services.database.engine
    try:
        client.now = now - HISTORY_DURATION
        await create_office(client, data)
        await create_history(client, data, end_date=now.date())
        client.now = now
        await client.patch(data.admin, client.group_path, data.group_settings)
        await create_join_requests(client, data)
    except BaseException:
        # Each request has committed. After Ctrl-C, the next start must find no accounts and seed again.
        async with engine.begin() as connection:
            await connection.execute(text(f"TRUNCATE {', '.join(Base.metadata.tables)}"))
        raise
    # The server would otherwise deliver the notifications of the whole history.
    async with engine.begin() as connection:
        await connection.execute(delete(Notification))


async def load_demo_ids(client: DemoClient, data: OfficeData) -> None:
    usernames = {user.email: username for username, user in data.users.items()}
    async with client.services.database.session_factory() as session:
        users = (await session.scalars(select(User).where(User.email.in_(usernames)))).all()
        # The group can be renamed, but it keeps the longest history.
        group_id = await session.scalar(
            select(Group.id)
            .join(Membership, Membership.group_id == Group.id)
            .where(Membership.user_id.in_([user.id for user in users]))
            .order_by(Group.order_count.desc())
            .limit(1)
        )
    client.user_ids = {usernames[str(user.email)]: str(user.id) for user in users}
    client.group_id = str(group_id)
