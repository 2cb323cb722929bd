import re
from typing import Annotated, Literal

from pydantic import AfterValidator, EmailStr, Field, StrictBool

from noonish.localization import Locale
from noonish.schemas import ApiModel
from noonish.users.schemas import User


def _normalize_email(email: str) -> str:
    # The email package decodes "=?" as an encoded word, and mail servers route by "%" and "!". Each can deliver the
    # code to another domain than the one that it would verify.
    if re.search(r"=\?|[%!]", email):
        raise ValueError('expected an address without "=?", "%" and "!"')
    return email.lower()


Email = Annotated[EmailStr, AfterValidator(_normalize_email)]


class CodeRequest(ApiModel):
    email: Email


class SignInCodeRequest(CodeRequest):
    age_confirmed: Literal[True]
    locale: Locale = Field(Locale.EN, description="The language of the e-mail")


class CodeVerification(ApiModel):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")


class SignInVerification(CodeVerification):
    locale: Locale = Field(Locale.EN, description="The language of a new account")
    use_cookie: StrictBool = Field(False, description="Return the refresh token in an HttpOnly cookie")


class RefreshTokenInput(ApiModel):
    refresh_token: str | None = Field(None, max_length=1000, description="Omitted when the cookie holds the token")


class AuthResult(ApiModel):
    access_token: str
    refresh_token: str | None
    user: User
