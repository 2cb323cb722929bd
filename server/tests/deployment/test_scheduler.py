import asyncio

import pytest

from noonish.database import DatabaseUnavailableError
from noonish.scheduler import run_scheduler


@pytest.fixture
def schedule_job(monkeypatch):
    return lambda job: monkeypatch.setattr("noonish.scheduler.JOB_INTERVAL_SECONDS", {job: 0.01})


async def test_shutdown_waits_for_a_running_job(services, schedule_job):
    has_started, has_finished = asyncio.Event(), asyncio.Event()

    async def run_slow_job(_services):
        has_started.set()
        await asyncio.sleep(0.05)
        has_finished.set()

    schedule_job(run_slow_job)
    async with run_scheduler(services):
        await has_started.wait()

    assert has_finished.is_set()


async def test_shutdown_cancels_a_job_after_the_timeout(services, schedule_job, monkeypatch):
    job_tasks = asyncio.Queue()

    async def run_endless_job(_services):
        job_tasks.put_nowait(asyncio.current_task())
        await asyncio.Event().wait()

    monkeypatch.setattr("noonish.scheduler.JOB_SHUTDOWN_TIMEOUT_SECONDS", 0)
    schedule_job(run_endless_job)
    async with run_scheduler(services):
        job_task = await job_tasks.get()

    with pytest.raises(asyncio.CancelledError):
        await job_task


async def test_job_without_a_database_logs_a_warning_and_runs_again(services, schedule_job, read_log):
    runs = asyncio.Semaphore(0)

    async def run_failing_job(_services):
        runs.release()
        raise DatabaseUnavailableError

    schedule_job(run_failing_job)
    async with run_scheduler(services):
        await runs.acquire()
        await runs.acquire()

    assert {(event["level"], event["job"]) for event in read_log()} == {("warning", "run_failing_job")}
