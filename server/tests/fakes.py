from datetime import UTC, datetime, timedelta

from dev.sample_generator import SampleGenerator
from kumquat.library.schema import ExampleContent
from kumquat.schemas import format_instant

# 10:00 in Hanoi.
START_TIME = datetime(2026, 3, 2, 3, 0, tzinfo=UTC)


class ControlledClock:
    def __init__(self):
        self.time = START_TIME

    def get_time(self):
        return self.time

    def advance(self, **duration):
        self.time += timedelta(**duration)

    def format_time(self, **offset):
        """Return the current time plus `offset`, as the API writes an instant."""
        return format_instant(self.time + timedelta(**offset))


class RecordingJobQueue:
    def __init__(self):
        self.entry_ids = []

    def enqueue_job(self, entry_id):
        self.entry_ids.append(str(entry_id))


def build_english_example(sentence):
    return ExampleContent(en=sentence, vi="Đây là bản dịch của câu đó.", zh="这是那句话的翻译。")


class FakeGenerator(SampleGenerator):
    """Gives fixed sentences for "bank", some of them invalid, and the entry replies set on it."""

    VALID_SENTENCES = (
        "The bank is next to the station.",
        "Both banks refused the loan.",
        "She has worked at a bank for years.",
        "My bank sent me a new card.",
    )
    INVALID_SENTENCES = (
        "The company went bankrupt.",
        "我明天要去 bank 取一点儿钱。",
        "The bank " + "really " * 30 + "closed.",
    )

    def __init__(self):
        self.sentences = [*self.INVALID_SENTENCES, *self.VALID_SENTENCES]
        self.replies_by_text = {}
        self.error = None
        self.requests = []

    async def generate_entry(self, request):
        self._record_request(request)
        return self.replies_by_text.get(request.text) or await super().generate_entry(request)

    async def generate_examples(self, request):
        self._record_request(request)
        return [build_english_example(sentence) for sentence in self.sentences]

    def _record_request(self, request):
        self.requests.append(request)
        if self.error:
            raise self.error
