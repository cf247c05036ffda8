from collections.abc import Collection
from enum import StrEnum


class PartOfSpeech(StrEnum):
    NOUN = "noun"
    PROPER_NOUN = "proper_noun"
    VERB = "verb"
    AUXILIARY = "auxiliary"
    ADJECTIVE = "adjective"
    ADVERB = "adverb"
    PRONOUN = "pronoun"
    DETERMINER = "determiner"
    NUMERAL = "numeral"
    CLASSIFIER = "classifier"
    PREPOSITION = "preposition"
    CONJUNCTION = "conjunction"
    PARTICLE = "particle"
    INTERJECTION = "interjection"
    PHRASE = "phrase"


def is_separable(parts_of_speech: Collection[PartOfSpeech]) -> bool:
    """Tell whether a sentence may put other words inside a headword with `parts_of_speech`."""
    return PartOfSpeech.VERB in parts_of_speech or PartOfSpeech.PHRASE in parts_of_speech
