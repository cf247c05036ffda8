from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from kumquat.languages.language import Language
from kumquat.profiles.schemas import Profile
from kumquat.schemas import InputText, Schema

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]


class SignInCodeRequest(Schema):
    email: EmailAddress
    ui_lang: Language = Language.EN


class SignInCredentials(Schema):
    email: EmailAddress
    code: InputText = Field(max_length=20)


class SignInResult(Schema):
    token: str
    profile: Profile
