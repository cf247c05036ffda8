"""A chat-completions server on loopback that replies with sample text."""

import json
import threading
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

from dev.ports import find_free_port
from dev.sample_generator import build_sample_entry, build_sample_example
from kumquat.generation.chat_completions import EntryOutput, ExamplesOutput
from kumquat.generation.generators import EXAMPLES_PER_REQUEST, HeadwordReply
from kumquat.languages.language import Language


class ModelServer(ThreadingHTTPServer):
    request_queue_size = 128

    def __init__(self, delay_seconds: float) -> None:
        super().__init__(("127.0.0.1", find_free_port()), CompletionHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/v1"
        self.delay_seconds = delay_seconds
        self.requests: list[dict[str, str]] = []
        self.is_released = threading.Event()
        self.is_released.set()

    @contextmanager
    def hold_replies(self) -> Iterator[None]:
        self.requests.clear()
        self.is_released.clear()
        try:
            yield
        finally:
            self.is_released.set()


class CompletionHandler(BaseHTTPRequestHandler):
    server: ModelServer

    def do_POST(self) -> None:
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        request = json.loads(body["messages"][-1]["content"])
        self.server.requests.append(request)
        self.server.is_released.wait()
        time.sleep(self.server.delay_seconds)
        message = {"content": build_output(request).model_dump_json()}
        reply = json.dumps({"choices": [{"message": message, "finish_reason": "stop"}]})
        # The client may be a worker that has been killed since.
        with suppress(ConnectionError):
            self.send_response_only(HTTPStatus.OK)
            self.end_headers()
            self.wfile.write(reply.encode())


def build_output(request: dict[str, str]) -> EntryOutput | ExamplesOutput:
    lang = Language(request["lang"])
    if "text" in request:
        return EntryOutput(result=HeadwordReply(entry=build_sample_entry(request["text"], lang)))
    examples = [
        build_sample_example(request["headword"], lang) for _ in range(EXAMPLES_PER_REQUEST)
    ]
    return ExamplesOutput(examples=examples)


@contextmanager
def run_model_server(delay_seconds: float = 0) -> Iterator[ModelServer]:
    with ModelServer(delay_seconds) as server:
        threading.Thread(target=server.serve_forever).start()
        try:
            yield server
        finally:
            server.shutdown()
