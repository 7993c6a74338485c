"""Comparison keys for company names and role titles."""

import re
import unicodedata

from cleanco.clean import get_unique_terms

# These letters have no Unicode decomposition, so NFKD leaves them unchanged.
_LATIN_EQUIVALENTS = str.maketrans({"ø": "o", "ł": "l", "đ": "d", "ı": "i", "æ": "ae", "œ": "oe"})
# Only marks on Latin and Greek letters are accents. In other scripts they distinguish letters.
_ACCENTS = re.compile("(?<=[a-zα-ω])[\u0300-\u036f]+")
_INTRAWORD_PUNCTUATION = re.compile("[.'’]")

# Chinese, Japanese and Korean legal forms are written without a separating space.
_UNSPACED_LEGAL_FORMS = re.compile("股份有限公司|有限公司|株式会社|有限会社|合同会社|주식회사")
_MAX_SUFFIX_WORD_COUNT = 4
_STOP_WORDS = frozenset({"and", "the"})
_ROLE_ABBREVIATIONS = {"sr": "senior", "snr": "senior", "jr": "junior", "jnr": "junior"}


def fold_text(text: str) -> str:
    """Return `text` without case, accents and compatibility forms such as full-width letters."""
    decomposed = unicodedata.normalize("NFKD", text).casefold().translate(_LATIN_EQUIVALENTS)
    return unicodedata.normalize("NFC", _ACCENTS.sub("", decomposed))


def _split_words(folded_text: str, word_symbols: str = "") -> list[str]:
    characters = (
        character
        if unicodedata.category(character)[0] in "LMN" or character in word_symbols
        else " "
        for character in _INTRAWORD_PUNCTUATION.sub("", folded_text)
    )
    return [word for word in "".join(characters).split() if word not in _STOP_WORDS]


_LEGAL_SUFFIXES = frozenset("".join(_split_words(fold_text(term))) for term in get_unique_terms())


def _strip_legal_suffixes(words: list[str]) -> list[str]:
    # The first word always stays, because some names are also legal forms (SAS, AB).
    for start in range(max(1, len(words) - _MAX_SUFFIX_WORD_COUNT), len(words)):
        if "".join(words[start:]) in _LEGAL_SUFFIXES:
            return _strip_legal_suffixes(words[:start])
    return words


def normalize_company(company: str) -> str:
    """Return a key that ignores case, accents, punctuation, spacing and legal suffixes."""
    folded = fold_text(company).strip()
    words = _split_words(_UNSPACED_LEGAL_FORMS.sub(" ", folded))
    return "".join(_strip_legal_suffixes(words)) or folded


def normalize_role(role_title: str) -> str:
    """Return a key that ignores case, accents, spacing and punctuation, except in C++ and C#."""
    folded = fold_text(role_title).strip()
    words = _split_words(folded, word_symbols="+#")
    return "".join(_ROLE_ABBREVIATIONS.get(word, word) for word in words) or folded
