"""English word forms, and words in sentences."""

import re
from collections.abc import Collection, Mapping, Sequence
from functools import lru_cache
from importlib import import_module
from types import ModuleType

from kumquat.languages.part_of_speech import PartOfSpeech, is_separable
from kumquat.languages.query import HAN_CHARACTER, normalize_text

_MIN_ASCII_WORD_RATIO = 0.65
_MAX_OBJECT_WORDS = 4

# lemminflect names word classes by their Universal Dependencies tags.
_WORD_CLASSES = {
    PartOfSpeech.NOUN: ["NOUN"],
    PartOfSpeech.PROPER_NOUN: ["NOUN"],
    PartOfSpeech.NUMERAL: ["NOUN"],
    PartOfSpeech.VERB: ["VERB"],
    PartOfSpeech.AUXILIARY: ["VERB"],
    PartOfSpeech.ADJECTIVE: ["ADJ"],
    PartOfSpeech.ADVERB: ["ADV"],
    PartOfSpeech.PHRASE: ["NOUN", "VERB"],
}
_FORMS_MISSING_FROM_LEXICON = {
    ("person", "NOUN"): ["people"],
    ("lie", "VERB"): ["lain"],
    ("text", "VERB"): ["texts", "texted", "texting"],
    ("little", "ADJ"): ["less", "least"],
}
# The lexicon has no function words. These are the ones that also spell a Vietnamese syllable.
_FUNCTION_WORD = re.compile("a|am|an|at|but|he|hi|it|me|my|ten|than|that|the|them")
_SEPARABLE_PARTICLE = re.compile(
    "about|along|apart|around|aside|away|back|down|in|off|on|out|over|through|together|up"
)
# Patterns over normalized text, where an apostrophe has become a space.
_CONTRACTION_RULES = {
    r"\b(can t|cannot)\b": "can not",
    r"\bwon t\b": "will not",
    r"n t\b": " not",
    r" m\b": " am",
    r" re\b": " are",
    r"\b(he|she|it|that|there|here|what|who|where) s\b": r"\1 is",
    r" ve\b": " have",
    r" ll\b": " will",
    r" d\b": " would",
}
_LEADING_CONTRACTION = re.compile(r"\w+ ((t|m|re|ve|ll|d)\b|s$)")
_COMMON_CONTRACTIONS = (
    "isn't aren't wasn't weren't don't doesn't didn't haven't hasn't hadn't can't cannot couldn't "
    "won't wouldn't shouldn't mustn't I'm you're we're they're I've you've we've they've "
    "I'll you'll he'll she'll it'll we'll they'll I'd you'd he'd she'd we'd they'd"
)
_BRITISH_SPELLING_RULES = {
    r"\b(behavi|col|fav|flav|harb|hon|hum|lab|neighb|od|rum)or(?!ous|a[dtr])": r"\1our",
    r"\b(cent|fib|theat|(?:centi|kilo|milli)?(?:lit|met))er(?=s?\b)": r"\1re",
    r"(?<=\w{3}[iy])z(?=(e|ed|ing|ation)s?\b)": "s",
    r"\b(def|lic|off)ense(?=s?\b)": r"\1ence",
    r"\b(cancel|label|model|travel)(?=(ed|ing|ers?)\b)": r"\1l",
    r"\b(catalog|dialog)(?=s?\b)": r"\1ue",
    r"\bairplane": "aeroplane",
    r"\bgray": "grey",
    r"\bjewelry": "jewellery",
    r"\bmath\b": "maths",
    r"\bmom(?=(s|my)?\b)": "mum",
    r"\bpajama": "pyjama",
    r"\bpractic(?=e|ing)": "practis",
    r"\bprogram(?=s?\b)": "programme",
    r"\btire(?=s?\b)": "tyre",
}
_IPA_TEXT = re.compile("[a-zæðŋɑɒɔəɚɛɜɝɡɪɹɾʃʊʌʒʔθˈˌː\u0329 ]+")
_IPA_VOWEL = re.compile("[aeɔ]ɪ|[ao]ʊ|[aeiouæɑɒɔəɚɛɜɝɪʊʌ]")


def _load_lexicon() -> ModuleType:
    """Import lemminflect on first use. With NumPy it takes 30 MB, which the API never needs."""
    return import_module("lemminflect")


@lru_cache(maxsize=4096)
def _inflect_word(word: str, word_class: str, *, is_class_certain: bool) -> Sequence[str]:
    """Return the forms in the lexicon, or if `is_class_certain`, those of the regular rules."""
    forms_by_tag = _load_lexicon().getAllInflections(word, word_class)
    if not forms_by_tag and is_class_certain and word_class in ("NOUN", "VERB"):
        forms_by_tag = _load_lexicon().getAllInflectionsOOV(word, word_class)
    forms = [form for tag_forms in forms_by_tag.values() for form in tag_forms if form.isalpha()]
    return forms + _FORMS_MISSING_FROM_LEXICON.get((word, word_class), [])


def _find_head_index(words: Sequence[str], word_class: str) -> int:
    """Return which word inflects: gave up, suddenly realized, post offices."""
    if word_class != "VERB":
        return len(words) - 1
    starts_with_adverb = words[0].endswith("ly") and _load_lexicon().getAllInflections(
        words[0], "ADV"
    )
    return 1 if starts_with_adverb and len(words) > 1 else 0


def get_inflections(normalized_text: str, parts_of_speech: Collection[PartOfSpeech]) -> list[str]:
    """Return the text, and then its inflections."""
    words = normalized_text.split()
    inflections = [normalized_text]
    if _LEADING_CONTRACTION.match(normalized_text):
        return inflections  # The "don" of don't is not the verb don.
    for part_of_speech in sorted(parts_of_speech):
        is_class_certain = part_of_speech is not PartOfSpeech.PHRASE
        for word_class in _WORD_CLASSES.get(part_of_speech, []):
            index = _find_head_index(words, word_class)
            forms = _inflect_word(words[index], word_class, is_class_certain=is_class_certain)
            inflections += [" ".join([*words[:index], form, *words[index + 1 :]]) for form in forms]
    return list(dict.fromkeys(inflections))


def get_possessives(normalized_text: str, parts_of_speech: Collection[PartOfSpeech]) -> list[str]:
    """Return the forms in 's. The possessive of a plural in s normalizes to that plural."""
    if PartOfSpeech.NOUN in parts_of_speech:
        plurals = get_inflections(normalized_text, [PartOfSpeech.NOUN])[1:]
        irregular_plurals = [plural for plural in plurals if not plural.endswith("s")]
        return [f"{form}'s" for form in [normalized_text, *irregular_plurals]]
    if PartOfSpeech.PROPER_NOUN in parts_of_speech or PartOfSpeech.PRONOUN in parts_of_speech:
        return [f"{normalized_text}'s"]
    return []


def get_split_forms(normalized_text: str, parts_of_speech: Collection[PartOfSpeech]) -> list[str]:
    """Return the forms of a phrasal verb with a pronoun before its particle: gave it up."""
    verb, _, particle = normalized_text.partition(" ")
    if not (is_separable(parts_of_speech) and _SEPARABLE_PARTICLE.fullmatch(particle)):
        return []
    verb_forms = _inflect_word(verb, "VERB", is_class_certain=False)
    return [f"{form} {pronoun} {particle}" for form in verb_forms for pronoun in ("it", "them")]


def get_contractions(normalized_text: str, parts_of_speech: Collection[PartOfSpeech]) -> list[str]:
    """Return the contractions of an auxiliary verb: didn't for do."""
    if PartOfSpeech.AUXILIARY not in parts_of_speech:
        return []
    forms = get_inflections(normalized_text, parts_of_speech)
    return [
        contraction
        for contraction in _COMMON_CONTRACTIONS.split()
        if contains_any_form(contraction, forms, parts_of_speech)
    ]


def convert_to_british(normalized_text: str) -> str:
    """Return the British spelling of an American text: favourite colours."""
    return _apply_rules(_BRITISH_SPELLING_RULES, normalized_text)


def get_unpunctuated_forms(headword: str) -> list[str]:
    """Return `headword` without apostrophes and hyphens, unless that is a word (she'll, shell)."""
    form = normalize_text(re.sub("['-]", "", headword))
    # The nouns cant and wont are too rare to be what a learner means.
    return [] if is_known_word(form) and not headword.endswith("n't") else [form]


def is_known_word(normalized_text: str) -> bool:
    """Tell whether the text is a function word or a lemma of the lexicon."""
    return bool(
        _FUNCTION_WORD.fullmatch(normalized_text)
        or _load_lexicon().getAllInflections(normalized_text)
    )


def is_english_text(text: str) -> bool:
    """Tell `text` from Chinese and Vietnamese: most of its words have no diacritics."""
    words = [word for word in normalize_text(text).split() if word.isalpha()]
    if not words or HAN_CHARACTER.search(text):
        return False
    return sum(word.isascii() for word in words) >= _MIN_ASCII_WORD_RATIO * len(words)


def is_ipa_with_stress(reading: str) -> bool:
    """Tell whether `reading` is bare IPA with a stress mark in each word of several syllables."""
    return bool(_IPA_TEXT.fullmatch(reading)) and all(
        re.search("[ˈˌ]", word) or len(_IPA_VOWEL.findall(word)) <= 1 for word in reading.split()
    )


def _apply_rules(replacements_by_pattern: Mapping[str, str], normalized_text: str) -> str:
    for pattern, replacement in replacements_by_pattern.items():
        normalized_text = re.sub(pattern, replacement, normalized_text)
    return normalized_text


def _contains_form(normalized_sentence: str, form: str, *, may_split: bool) -> bool:
    verb, _, particle = form.partition(" ")
    if may_split and _SEPARABLE_PARTICLE.fullmatch(particle):
        pattern = rf"\b{verb}( \w+){{0,{_MAX_OBJECT_WORDS}}} {particle}\b"
        return bool(re.search(pattern, normalized_sentence))
    return f" {form} " in f" {normalized_sentence} "


def contains_any_form(
    sentence: str, forms: Collection[str], parts_of_speech: Collection[PartOfSpeech]
) -> bool:
    """Tell whether `sentence` has one of the normalized `forms`. A phrasal verb may be split."""
    normalized_sentence = normalize_text(sentence)
    expanded_sentence = _apply_rules(_CONTRACTION_RULES, normalized_sentence)
    return any(
        _contains_form(variant, form, may_split=is_separable(parts_of_speech))
        for variant in (normalized_sentence, expanded_sentence)
        for form in forms
    )
