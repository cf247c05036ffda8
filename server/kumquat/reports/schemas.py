from uuid import UUID

from pydantic import Field

from kumquat.schemas import InputText, Schema


class ReportInput(Schema):
    message: InputText = Field(min_length=1, max_length=1000)
    sense_id: UUID | None = None
