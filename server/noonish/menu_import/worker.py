"""Extraction in a process of its own: a timeout can end it, and its memory is released afterwards."""

import asyncio
import os
import resource
import signal
import sys
from contextlib import suppress

from pydantic import TypeAdapter

from noonish.errors import ApiError
from noonish.menu_import.extraction import read_document
from noonish.menu_import.results import ExtractionFailure, ExtractionResult

_NICENESS = 10
_MAX_MEMORY_BYTES = 1024**3
_OUTPUT_ADAPTER = TypeAdapter[ExtractionResult | ExtractionFailure](ExtractionResult | ExtractionFailure)


async def read_document_in_worker(content: bytes) -> ExtractionResult:
    process = await asyncio.create_subprocess_exec(
        sys.executable, "-m", __name__, stdin=asyncio.subprocess.PIPE, stdout=asyncio.subprocess.PIPE
    )
    try:
        output, _ = await process.communicate(content)
    except asyncio.CancelledError:
        await _kill_worker(process)
        raise
    if process.returncode:
        raise RuntimeError(f"menu worker exited with status {process.returncode}")
    result = _OUTPUT_ADAPTER.validate_json(output)
    if isinstance(result, ExtractionFailure):
        raise ApiError(result.code, result.detail)
    return result


async def _kill_worker(process: asyncio.subprocess.Process) -> None:
    """Kill process, and Tesseract with it if process has already created its process group."""
    with suppress(ProcessLookupError):
        process.kill()
        os.killpg(process.pid, signal.SIGKILL)
    await process.wait()


def _limit_resources() -> None:
    os.nice(_NICENESS)
    os.environ.update(OPENBLAS_NUM_THREADS="1", OPENCV_FOR_THREADS_NUM="1")
    if sys.platform == "linux":
        # A compressed stream in a small PDF file can expand to gigabytes. Only Linux enforces this limit.
        resource.setrlimit(resource.RLIMIT_DATA, (_MAX_MEMORY_BYTES, _MAX_MEMORY_BYTES))


def _run_worker() -> None:
    os.setpgrp()
    _limit_resources()
    result: ExtractionResult | ExtractionFailure
    try:
        result = read_document(sys.stdin.buffer.read())
    except ApiError as error:
        result = ExtractionFailure(code=error.code, detail=error.detail)
    sys.stdout.buffer.write(_OUTPUT_ADAPTER.dump_json(result))


if __name__ == "__main__":
    _run_worker()
