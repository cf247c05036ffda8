import random
from itertools import product

import pytest
from sqlalchemy import delete

from kumquat.dictionary.candidates import MAX_RESULT_COUNT
from kumquat.dictionary.models import Entry, SearchKey
from kumquat.dictionary.search import search_entries
from kumquat.dictionary.storage import insert_rows
from kumquat.languages.language import Language
from kumquat.languages.query import Candidate, MatchKind, rank_candidates
from tests.helpers import load_rows

KEYS = ["t", "ta", "tá", "ta2", "tan", "tán", "tan2", "tanh", "tánh", "tánh tình"]
STORED_MATCH_KINDS = [MatchKind.HEADWORD, MatchKind.SPELLING, MatchKind.EQUIVALENT]


def store_random_keys(database, generator):
    """Give every entry colliding keys with distinct scores, and return them as candidates."""
    entry_keys = [
        (entry, key) for entry in load_rows(database, Entry) for key in generator.sample(KEYS, 3)
    ]
    generator.shuffle(entry_keys)
    candidates, rows = [], []
    for score, (entry, key) in enumerate(entry_keys):
        fields = {
            "lang": entry.lang,
            "key": key,
            "match": generator.choice(STORED_MATCH_KINDS),
            "score": score,
        }
        candidates.append(Candidate(headword=entry.headword, **fields))
        rows.append({"entry_id": entry.id, "is_written_form": False, **fields})
    with database.open_transaction() as session:
        session.execute(delete(SearchKey))
        insert_rows(session, SearchKey, rows)
    return candidates


@pytest.mark.parametrize("seed", range(3))
def test_server_search_equals_the_ranking_of_all_keys(database, seed):
    candidates = store_random_keys(database, random.Random(seed))

    with database.open_read_session() as session:
        for query, target_lang in product(KEYS, [*Language, None]):
            results = search_entries(
                session, query=query, lang=None, native_lang=None, target_lang=target_lang
            )
            matches = rank_candidates(candidates, text=query, target_lang=target_lang)

            assert [(item.headword, item.match) for item in results.items] == [
                (candidate.headword, match) for candidate, match in matches[:MAX_RESULT_COUNT]
            ]
