"""The generator for any server with the chat-completions API and JSON-schema output."""

from typing import Any, TypeVar

import anyio
import httpx2
from pydantic import BaseModel, Field, ValidationError
from pydantic.json_schema import GenerateJsonSchema

from kumquat.generation.generators import (
    EXAMPLES_PER_REQUEST,
    EntryReply,
    EntryRequest,
    ExampleRequest,
    GeneratorError,
)
from kumquat.generation.prompts import ENTRY_PROMPT, EXAMPLES_PROMPT
from kumquat.library.schema import ContentModel, ExampleContent
from kumquat.settings import GeneratorSettings

Output = TypeVar("Output", bound=BaseModel)

MAX_ENTRY_TOKENS = 6000
MAX_EXAMPLES_TOKENS = 1500


class EntryOutput(ContentModel):
    result: EntryReply


class ExamplesOutput(ContentModel):
    examples: list[ExampleContent] = Field(
        json_schema_extra={"minItems": EXAMPLES_PER_REQUEST, "maxItems": EXAMPLES_PER_REQUEST}
    )


class CompletionMessage(BaseModel):
    content: str


class CompletionChoice(BaseModel):
    message: CompletionMessage
    finish_reason: str


class Completion(BaseModel):
    choices: list[CompletionChoice] = Field(min_length=1)


class AllFieldsRequired(GenerateJsonSchema):
    """Strict schema mode needs this, and it keeps a model from skipping the reading."""

    def field_is_required(self, field: Any, total: bool) -> bool:
        return True


class ChatCompletionsGenerator:
    def __init__(self, settings: GeneratorSettings) -> None:
        self._settings = settings
        self._ssl_context = httpx2.create_ssl_context()

    async def generate_entry(self, request: EntryRequest) -> EntryReply:
        output = await self._generate_output(ENTRY_PROMPT, request, EntryOutput, MAX_ENTRY_TOKENS)
        return output.result

    async def generate_examples(self, request: ExampleRequest) -> list[ExampleContent]:
        output = await self._generate_output(
            EXAMPLES_PROMPT, request, ExamplesOutput, MAX_EXAMPLES_TOKENS
        )
        return output.examples

    async def _generate_output(
        self, prompt: str, request: BaseModel, output_class: type[Output], max_tokens: int
    ) -> Output:
        schema = output_class.model_json_schema(schema_generator=AllFieldsRequired)
        response = await self._post_completion(
            {
                "model": self._settings.model,
                "messages": [
                    {"role": "system", "content": prompt},
                    {"role": "user", "content": request.model_dump_json()},
                ],
                "response_format": {
                    "type": "json_schema",
                    "json_schema": {
                        "name": output_class.__name__,
                        "strict": True,
                        "schema": schema,
                    },
                },
                "max_tokens": max_tokens,
            }
        )
        try:
            choice = Completion.model_validate_json(response.content).choices[0]
            if choice.finish_reason != "stop":
                raise GeneratorError(f"incomplete reply: finish_reason is {choice.finish_reason!r}")
            return output_class.model_validate_json(choice.message.content)
        except ValidationError as error:
            # Of a union's errors, the deepest is in the member that the reply came closest to.
            detail = max(error.errors(), key=lambda detail: len(detail["loc"]))
            raise GeneratorError(f"malformed reply at {detail['loc']}: {detail['msg']}") from error

    async def _post_completion(self, body: dict[str, Any]) -> httpx2.Response:
        settings = self._settings
        headers = {}
        if settings.api_key:
            headers["Authorization"] = f"Bearer {settings.api_key.get_secret_value()}"
        # A client per call, because each worker task runs an event loop of its own.
        client = httpx2.AsyncClient(
            base_url=str(settings.url), headers=headers, verify=self._ssl_context, timeout=None
        )
        try:
            # The client's own timeouts apply per read, and would not end a reply that trickles in.
            with anyio.fail_after(settings.timeout_seconds):
                async with client:
                    response = await client.post("chat/completions", json=body)
        except TimeoutError as error:
            raise GeneratorError(f"no reply within {settings.timeout_seconds} s") from error
        except httpx2.HTTPError as error:
            raise GeneratorError(f"request failed: {error!r}") from error
        if not response.is_success:
            raise GeneratorError(f"status {response.status_code}: {response.text[:200]!r}")
        return response


def create_generator(settings: GeneratorSettings) -> ChatCompletionsGenerator | None:
    return ChatCompletionsGenerator(settings) if settings.url else None
