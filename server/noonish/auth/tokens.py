"""Signed tokens. The audience claim keeps a token of one type from being used as another."""

from collections.abc import Mapping
from datetime import timedelta
from functools import lru_cache
from typing import Any

import jwt

from noonish.dependencies import Services
from noonish.errors import ApiError, ErrorCode

ACCESS_AUDIENCE = "access"
REFRESH_AUDIENCE = "refresh"
_ALGORITHM = "HS256"
_CACHED_TOKEN_COUNT = 10_000


def encode_token(services: Services, audience: str, lifetime: timedelta, **claims: str | int) -> str:
    payload = {"aud": audience, "exp": services.clock() + lifetime, **claims}
    return jwt.encode(payload, services.settings.jwt_secret.get_secret_value(), _ALGORITHM)


# An open app sends the same token every four seconds.
@lru_cache(_CACHED_TOKEN_COUNT)
def _verify_signature(secret: str, audience: str, token: str) -> Mapping[str, Any]:
    try:
        # decode_token compares exp with the injected clock on each call.
        return jwt.decode(token, secret, [_ALGORITHM], audience=audience, options={"verify_exp": False})
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHORIZED, f"{audience} token is invalid") from error


def decode_token(services: Services, audience: str, token: str) -> Mapping[str, Any]:
    claims = _verify_signature(services.settings.jwt_secret.get_secret_value(), audience, token)
    if claims["exp"] <= services.clock().timestamp():
        raise ApiError(ErrorCode.UNAUTHORIZED, f"{audience} token has expired")
    return claims
