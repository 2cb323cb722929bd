"""Signed tokens. The audience claim keeps a token of one type from being used as another."""

from datetime import timedelta
from typing import Any

import jwt

from noonish.dependencies import Services
from noonish.errors import ApiError, ErrorCode

ACCESS_AUDIENCE = "access"
REFRESH_AUDIENCE = "refresh"
_ALGORITHM = "HS256"


def encode_token(services: Services, audience: str, lifetime: timedelta, **claims: str | int) -> str:
    payload = {"aud": audience, "exp": services.clock() + lifetime, **claims}
    return jwt.encode(payload, services.settings.jwt_secret.get_secret_value(), _ALGORITHM)


def decode_token(services: Services, audience: str, token: str) -> dict[str, Any]:
    secret = services.settings.jwt_secret.get_secret_value()
    try:
        # PyJWT compares exp with the system time, so it is compared with the injected clock below.
        claims = jwt.decode(token, secret, [_ALGORITHM], audience=audience, options={"verify_exp": False})
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHORIZED, f"{audience} token is invalid") from error
    if claims["exp"] <= services.clock().timestamp():
        raise ApiError(ErrorCode.UNAUTHORIZED, f"{audience} token has expired")
    return claims
