from enum import StrEnum


class Language(StrEnum):
    ZH = "zh"
    VI = "vi"
    EN = "en"
