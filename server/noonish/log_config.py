"""Writes the log of the server and its libraries to standard error, as one JSON object per line."""

import logging
import traceback

import structlog
from structlog.typing import EventDict, ExcInfo, Processor

# At lower levels, httpx logs the URLs that users import, and APScheduler each run of a job.
LIBRARY_LEVELS = {"httpx": logging.WARNING, "apscheduler": logging.ERROR}


def configure_logging(level: str) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(_build_formatter())
    logging.basicConfig(handlers=[handler], level=level.upper(), force=True)
    logging.captureWarnings(True)
    for logger_name, library_level in LIBRARY_LEVELS.items():
        logging.getLogger(logger_name).setLevel(library_level)
    structlog.configure(
        processors=[structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )


def _build_formatter() -> logging.Formatter:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(_describe_exception_chain),
        structlog.stdlib.ProcessorFormatter.remove_processors_meta,
        structlog.processors.JSONRenderer(),
    ]
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[structlog.stdlib.ExtraAdder(), _trim_library_event], processors=processors
    )


def _trim_library_event(_logger: object, _level: str, event: EventDict) -> EventDict:
    # uvicorn repeats a message with terminal colours, and asyncio appends lines that quote an exception's message.
    event.pop("color_message", None)
    event["event"] = event["event"].partition("\n")[0]
    return event


def _describe_exception_chain(exc_info: ExcInfo) -> list[dict[str, object]]:
    chain: list[BaseException] = []
    error: BaseException | None = exc_info[1]
    while error is not None and error not in chain:
        chain.append(error)
        error = error.__cause__ or error.__context__
    return [_describe_exception(error) for error in chain]


def _describe_exception(error: BaseException) -> dict[str, object]:
    """Omit the message: those of PostgreSQL, pydantic and smtplib quote values such as addresses and IBANs."""
    frames = [
        f"{frame.f_code.co_filename}:{line_number} {frame.f_code.co_name}"
        for frame, line_number in traceback.walk_tb(error.__traceback__)
    ]
    codes = {name: code for name in ("errno", "sqlstate", "constraint_name") if (code := getattr(error, name, None))}
    return {"type": type(error).__name__, **codes, "frames": frames}
