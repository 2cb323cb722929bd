"""Account deletion against the transactions that take neither the user lock nor a group lock."""

import asyncio

from sqlalchemy import insert, select

from noonish.auth.schemas import SignInVerification
from noonish.auth.service import sign_in_user
from noonish.notifications.models import Delivery, Notification
from tests.account.user_data import DEVICE_TOKEN
from tests.auth.sign_in_flow import SignInFlow
from tests.support.api_client import expect_error
from tests.support.database import wait_until_blocked


async def test_deletion_revokes_the_session_of_a_concurrent_sign_in(office, anonymous, services):
    code = await SignInFlow(anonymous, office.ben.email).request_code()

    async with services.database.session_factory.begin() as session:
        tokens = await sign_in_user(services, session, SignInVerification(email=office.ben.email, code=code))
        deletion = asyncio.create_task(office.ben.delete("/me"))
        await wait_until_blocked(services, 1)
    await deletion

    with expect_error("unauthorized"):
        await anonymous.post("/auth/refresh", {"refreshToken": tokens.refresh_token})


async def test_deletion_does_not_deadlock_with_the_dispatch_of_a_notification(office, services):
    await office.ben.put(f"/me/device-tokens/{DEVICE_TOKEN}")
    await office.start_order(office.anna)

    # The locks of dispatch_notifications: the notification, then the token that its delivery refers to.
    async with services.database.session_factory.begin() as session:
        row_id = await session.scalar(select(Notification.id).filter_by(user_id=office.ben.id).with_for_update())
        deletion = asyncio.create_task(office.ben.delete("/me"))
        await wait_until_blocked(services, 1)
        values = {
            "notification_id": row_id,
            "channel": "push",
            "device_token": DEVICE_TOKEN,
            "due_at": services.clock(),
        }
        await session.execute(insert(Delivery).values(values))
    await deletion

    with expect_error("unauthorized"):
        await office.ben.get("/me")
