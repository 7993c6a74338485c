"""Comparison keys for company names and role titles."""

import re
import unicodedata
from collections.abc import Iterable
from functools import lru_cache

from cleanco.clean import get_unique_terms

from behalfly.preferences.legal_forms import EXTRA_SUFFIXES, PREFIXES, UNSPACED_FORMS

# Removed before NFKD, which would turn some of them into letters or accents.
_APOSTROPHES_AND_MARKS = re.compile("['‘’`´ʼ™℠]")
# These letters have no Unicode decomposition, so NFKD leaves them unchanged.
_LATIN_EQUIVALENTS = str.maketrans({"ø": "o", "ł": "l", "đ": "d", "ı": "i", "æ": "ae", "œ": "oe"})
# Only marks on Latin and Greek letters are accents. In other scripts they distinguish letters.
_ACCENTS = re.compile("(?<=[a-zα-ω])[\u0300-\u036f]+")
_INITIAL_DOT = re.compile(r"(?<=\b\w)\.")
_UNSPACED_FORM = re.compile("|".join([r"\.com\b", *map(re.escape, UNSPACED_FORMS)]))
_LIST_SEPARATOR = re.compile("[,;，；、\t]")
_QUOTED_NAME = re.compile("“[^“”]*”")

_MAX_SUFFIX_WORD_COUNT = 5
_STOP_WORDS = frozenset({"and", "the"})
_ROLE_ABBREVIATIONS = {"sr": "senior", "snr": "senior", "jr": "junior", "jnr": "junior"}


def fold_text(text: str) -> str:
    """Return `text` without case, accents, apostrophes and forms such as full-width letters."""
    decomposed = unicodedata.normalize("NFKD", _APOSTROPHES_AND_MARKS.sub("", text))
    folded = decomposed.casefold().translate(_LATIN_EQUIVALENTS)
    return unicodedata.normalize("NFC", _ACCENTS.sub("", folded))


def _split_words(folded_text: str, word_symbols: str = "") -> list[str]:
    characters = (
        character
        if unicodedata.category(character)[0] in "LMN" or character in word_symbols
        else " "
        for character in _INITIAL_DOT.sub("", folded_text)
    )
    return [word for word in "".join(characters).split() if word not in _STOP_WORDS]


_LEGAL_SUFFIXES = frozenset(
    "".join(_split_words(fold_text(term))) for term in (*get_unique_terms(), *EXTRA_SUFFIXES)
)


def _strip_legal_form(words: list[str]) -> list[str] | None:
    # One word always stays, because some names are also legal forms (SAS, AB).
    for start in range(max(1, len(words) - _MAX_SUFFIX_WORD_COUNT), len(words)):
        if "".join(words[start:]) in _LEGAL_SUFFIXES:
            return words[:start]
    return words[1:] if len(words) > 1 and words[0] in PREFIXES else None


def _list_company_keys(company: str) -> list[str]:
    """Return the key of the whole name, then its key after each legal form is removed."""
    folded = fold_text(company).strip()
    words: list[str] | None = _split_words(_UNSPACED_FORM.sub(" ", folded))
    keys = []
    while words:
        keys.append("".join(words))
        words = _strip_legal_form(words)
    return keys or [folded]


def normalize_company(company: str) -> str:
    """Return a key that ignores case, accents, punctuation and legal forms."""
    return _list_company_keys(company)[-1]


def _list_company_names(entry: str) -> list[str]:
    """Return `entry` and, unless it is one name in quotation marks, each name that it may list."""
    return [entry] if _QUOTED_NAME.fullmatch(entry) else [entry, *_LIST_SEPARATOR.split(entry)]


class CompanySet:
    """The companies that `entries` name, under any spelling."""

    def __init__(self, entries: Iterable[str]) -> None:
        names = {name for entry in entries for name in _list_company_names(entry)}
        self._keys = {key for name in names for key in _list_company_keys(name) if key}

    def __contains__(self, company: str) -> bool:
        # All keys are compared, so that "Pepsi Co" matches "PepsiCo" as well as "Pepsi".
        return not self._keys.isdisjoint(_list_company_keys(company))


@lru_cache
def normalize_role(role_title: str) -> str:
    """Return a key that ignores case, accents, spacing and punctuation, except in C++ and C#."""
    folded = fold_text(role_title).strip()
    words = _split_words(folded, word_symbols="+#")
    return "".join(_ROLE_ABBREVIATIONS.get(word, word) for word in words) or folded
