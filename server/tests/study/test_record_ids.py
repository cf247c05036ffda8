from uuid import UUID

import pytest

from kumquat.study.record_ids import derive_card_id, derive_saved_word_id
from tests.helpers import load_cases


@pytest.mark.parametrize("case", load_cases("record-ids.json"))
def test_ids_match_the_shared_case(case):
    user_id, entry_id = UUID(case["userId"]), UUID(case["entryId"])

    assert str(derive_saved_word_id(user_id, entry_id)) == case["savedWordId"]
    assert str(derive_card_id(user_id, entry_id)) == case["cardId"]
