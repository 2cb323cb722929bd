import asyncio
from dataclasses import replace
from unittest.mock import AsyncMock

from sqlalchemy import func, select

from noonish.cleanup import delete_expired_rows
from noonish.notifications.jobs import enqueue_due_reminders, send_due_emails, send_due_pushes
from noonish.notifications.models import Delivery, Notification, RemindedDeadline
from noonish.notifications.push_sender import SendResult
from tests.notifications.helpers import (
    REMINDER_TIME,
    get_device_token,
    register_phone,
    request_payment,
    run_job_until_blocked,
)
from tests.support.database import record_statements
from tests.support.polls import start_poll

SECOND_TOKEN = "f" * 64


async def count_rows(services, model):
    async with services.database.session_factory() as session:
        return await session.scalar(select(func.count()).select_from(model))


async def test_failed_email_is_retried_three_times_and_then_dropped(office, services, mailer, clock):
    await request_payment(office)
    mailer.send_message = AsyncMock(side_effect=OSError)
    for _ in range(6):
        await send_due_emails(services)
        clock.advance_time(hours=1)
    assert mailer.send_message.await_count == 4
    assert await count_rows(services, Delivery) == 0


async def test_retry_waits_for_its_delay(office, phones, services, clock):
    services.push_sender.results_by_token[get_device_token(office.ben)] = SendResult.FAILED
    await office.start_order(office.anna)
    await send_due_pushes(services)
    clock.advance_time(seconds=29)
    assert len(await phones.receive_titles(office.ben)) == 1
    clock.advance_time(seconds=1)
    assert len(await phones.receive_titles(office.ben)) == 2


async def test_failure_on_one_phone_repeats_nothing_on_another(office, phones, services, clock):
    await register_phone(office.ben, SECOND_TOKEN)
    services.push_sender.results_by_token[SECOND_TOKEN] = SendResult.FAILED
    await office.start_order(office.anna)
    await send_due_pushes(services)
    clock.advance_time(minutes=5)
    assert len(await phones.receive_titles(office.ben)) == 1


async def test_concurrent_jobs_send_each_message_once(office, phones, services):
    await office.start_order(office.anna)
    await asyncio.gather(*(job(services) for job in [send_due_pushes, send_due_emails] * 4))
    assert len(await phones.receive_titles(office.ben)) == 1


async def test_hanging_mail_server_holds_no_database_connection(office, services, mailer):
    await request_payment(office)
    async with run_job_until_blocked(send_due_emails, services, mailer, "send_message"):
        assert services.database.engine.pool.checkedout() == 0


async def test_hanging_mail_server_delays_no_push(office, phones, services, mailer):
    await request_payment(office)
    async with run_job_until_blocked(send_due_emails, services, mailer, "send_message"):
        await office.start_order(office.anna)
        assert await phones.receive_titles(office.cara) == ["Lunch from Lucia"]


async def test_batch_of_a_terminated_job_is_sent_after_its_lease(office, phones, services, clock):
    await office.start_order(office.anna)
    async with run_job_until_blocked(send_due_pushes, services, services.push_sender, "send_messages"):
        assert await phones.receive_titles(office.ben) == []
    clock.advance_time(minutes=3)
    assert await phones.receive_titles(office.ben) == ["Lunch from Lucia"]


async def test_no_push_delivery_is_stored_without_a_relay(office, phones, services):
    await office.start_order(office.anna)
    await send_due_emails(replace(services, push_sender=None))
    assert await count_rows(services, Delivery) == 0


async def test_statement_count_does_not_grow_with_the_number_of_notifications(office, phones, services):
    statement_counts = []
    for order_count in (1, 10):
        for _ in range(order_count):
            await office.start_order(office.anna)
        with record_statements() as statements:
            await send_due_pushes(services)
        statement_counts.append(len(statements))
    assert len(services.push_sender.messages) == 22
    assert statement_counts[0] == statement_counts[1]


async def test_expired_rows_are_deleted(office, services, clock):
    await start_poll(office)
    clock.set_time(REMINDER_TIME)
    await enqueue_due_reminders(services)
    await request_payment(office)
    clock.advance_time(days=7)
    await delete_expired_rows(services)
    assert [await count_rows(services, model) for model in (Notification, RemindedDeadline)] == [0, 0]
