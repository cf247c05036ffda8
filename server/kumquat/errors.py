"""The errors that services raise. The app selects its translated text by `ErrorCode`."""

from enum import StrEnum, auto
from http import HTTPStatus

from kumquat.schemas import Schema


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    UNAUTHORIZED = auto()
    INVALID_SIGN_IN_CODE = auto()
    SIGN_IN_LIMIT_REACHED = auto()
    EMAIL_DELIVERY_FAILED = auto()
    NOT_FOUND = auto()
    BODY_TOO_LARGE = auto()
    INVALID_HEADWORD = auto()
    ENTRY_LIMIT_REACHED = auto()
    EXAMPLE_LIMIT_REACHED = auto()
    REPORT_LIMIT_REACHED = auto()
    GENERATOR_UNAVAILABLE = auto()
    GENERATION_FAILED = auto()
    IMPORT_TOO_MANY_ROWS = auto()
    IMPORT_UNSUPPORTED_WORKBOOK = auto()
    IMPORT_UNSUPPORTED_PDF = auto()
    IMPORT_UNSUPPORTED_ANKI_PACKAGE = auto()
    IMPORT_UNSUPPORTED_FILE = auto()
    IMPORT_UNKNOWN_ENCODING = auto()
    IMPORT_AMBIGUOUS_COLUMNS = auto()
    IMPORT_EMPTY = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()


# A code that is not listed reports invalid input, with status 422.
STATUS_BY_ERROR_CODE = {
    ErrorCode.UNAUTHORIZED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_SIGN_IN_CODE: HTTPStatus.UNAUTHORIZED,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.BODY_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.SIGN_IN_LIMIT_REACHED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.ENTRY_LIMIT_REACHED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.EXAMPLE_LIMIT_REACHED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.REPORT_LIMIT_REACHED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.EMAIL_DELIVERY_FAILED: HTTPStatus.BAD_GATEWAY,
    ErrorCode.GENERATION_FAILED: HTTPStatus.BAD_GATEWAY,
    ErrorCode.GENERATOR_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}


class ErrorResponse(Schema):
    code: ErrorCode
    message: str


class ApiError(Exception):
    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.status = STATUS_BY_ERROR_CODE.get(code, HTTPStatus.UNPROCESSABLE_ENTITY)


class NotFoundError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, message)


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.UNAUTHORIZED, "The Bearer token is missing, invalid, expired or revoked."
        )
