from typing import Annotated, Self
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, model_validator

from kumquat.languages.language import Language
from kumquat.schemas import Instant, Schema

# The tzdata package adds the old names that phones still report, such as Asia/Saigon.
TIMEZONE_NAMES = frozenset(available_timezones())


def validate_timezone_name(name: str) -> str:
    if name not in TIMEZONE_NAMES:
        raise ValueError("timezone must be an IANA name, such as Asia/Ho_Chi_Minh")
    return name


TimezoneName = Annotated[
    str, AfterValidator(validate_timezone_name), Field(examples=["Asia/Ho_Chi_Minh"])
]


class Profile(Schema):
    id: UUID
    email: str
    native_lang: Language | None
    target_lang: Language | None
    ui_lang: Language
    timezone: str
    created_at: Instant


class ProfileUpdate(Schema):
    """A field that is absent or null keeps its value."""

    native_lang: Language | None = None
    target_lang: Language | None = None
    ui_lang: Language | None = None
    timezone: TimezoneName | None = None

    @model_validator(mode="after")
    def validate_language_pair(self) -> Self:
        if (self.native_lang is None) != (self.target_lang is None):
            raise ValueError("nativeLang and targetLang must be given together")
        if self.native_lang is not None and self.native_lang is self.target_lang:
            raise ValueError("nativeLang and targetLang must differ")
        return self


class ProfileInput(ProfileUpdate):
    native_lang: Language
    target_lang: Language
    ui_lang: Language
    timezone: TimezoneName
