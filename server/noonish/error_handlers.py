"""Converts exceptions to RFC 9457 problem details."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import IntegrityError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from noonish.database import DatabaseUnavailableError
from noonish.errors import ApiError, ErrorCode
from noonish.schemas import ApiModel

BUSY_RETRY_AFTER_SECONDS = 5

logger = structlog.get_logger()


class Problem(ApiModel):
    title: str
    status: int
    code: ErrorCode
    detail: str


def build_problem_response(code: ErrorCode, detail: str, status: int | None = None) -> JSONResponse:
    status = status or code.http_status
    problem = Problem(title=HTTPStatus(status).phrase, status=status, code=code, detail=detail)
    return JSONResponse(problem.model_dump(), status, media_type="application/problem+json")


def build_error_response(error: ApiError) -> JSONResponse:
    response = build_problem_response(error.code, error.detail)
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


def build_busy_response(detail: str) -> JSONResponse:
    return build_error_response(ApiError(ErrorCode.SERVER_BUSY, detail, BUSY_RETRY_AFTER_SECONDS))


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    return build_problem_response(ErrorCode.INTERNAL_ERROR, "the log has the exception under this X-Request-ID")


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        first_error = error.errors()[0]
        field_path = ".".join(str(part) for part in first_error["loc"])
        return build_problem_response(ErrorCode.INVALID_REQUEST, f"{field_path}: {first_error['msg']}")

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        codes = {401: ErrorCode.UNAUTHORIZED, 404: ErrorCode.NOT_FOUND, 413: ErrorCode.PAYLOAD_TOO_LARGE}
        code = codes.get(error.status_code, ErrorCode.INVALID_REQUEST)
        response = build_problem_response(code, error.detail, error.status_code)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(IntegrityError)
    async def handle_integrity_error(_request: Request, _error: IntegrityError) -> JSONResponse:
        # Clients generate the ids of items, messages and menu items, and can send one that is in use.
        return build_problem_response(ErrorCode.CONFLICT, "the request violates a database constraint")

    @app.exception_handler(PoolTimeoutError)
    async def handle_pool_timeout(_request: Request, _error: PoolTimeoutError) -> JSONResponse:
        logger.warning("database_pool_exhausted")
        return build_busy_response("all database connections are in use")

    @app.exception_handler(DatabaseUnavailableError)
    async def handle_unavailable_database(_request: Request, _error: DatabaseUnavailableError) -> JSONResponse:
        logger.warning("database_unavailable")
        return build_busy_response("the database is unavailable")
