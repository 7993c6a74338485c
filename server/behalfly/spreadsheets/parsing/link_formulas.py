"""Evaluates the HYPERLINK formulas whose arguments join text and cell references."""

import re
from collections.abc import Callable
from dataclasses import dataclass

from openpyxl.formula.tokenizer import Token, Tokenizer, TokenizerError

from behalfly.core.fields import MAX_LINK_LENGTH
from behalfly.spreadsheets.parsing.tables import TableRow

FORMULA_START = re.compile(r"= ?[\w.]+\(")
CONCATENATION_FUNCTIONS = {"CONCATENATE(", "CONCAT(", "_XLFN.CONCAT("}

# Returns the text of a reference such as `$D2` or `Links!A1`, or None if it is unknown.
ReferenceResolver = Callable[[str], str | None]


@dataclass(frozen=True)
class LinkCell:
    text: str
    # Empty if the formula links to nothing, and None if its URL cannot be evaluated.
    url: str | None


def is_link_formula(text: str) -> bool:
    return FORMULA_START.match(text) is not None and "HYPERLINK(" in text.upper()


def apply_link_formula(
    row: TableRow, column_index: int, formula: str, resolve_reference: ReferenceResolver
) -> None:
    """Set the text and the hyperlink of the cell that holds `formula`."""
    text = row.get_cell(column_index)
    # A CSV file, or a cell that is formatted as text, holds the formula in place of its result.
    cached_text = "" if is_link_formula(text) else text
    cell = evaluate_link_formula(formula, cached_text, resolve_reference)
    row.set_cell(column_index, cell.text)
    is_internal_link = cell.url is not None and cell.url.startswith("#")
    if not is_internal_link:
        row.hyperlinks[column_index] = cell.url


def evaluate_link_formula(
    formula: str, cached_text: str, resolve_reference: ReferenceResolver
) -> LinkCell:
    """Evaluate `formula`. `cached_text` is the result that the file stores for it, if any."""
    try:
        tokens = [token for token in Tokenizer(formula).items if token.type != Token.WSPACE]
    # The tokenizer raises IndexError for an unmatched closing parenthesis.
    except (TokenizerError, IndexError):
        return LinkCell(cached_text, url=None)
    starts = [index for index, token in enumerate(tokens) if token.value.upper() == "HYPERLINK("]
    if len(starts) != 1:
        return LinkCell(cached_text, url=None)
    [start] = starts
    values = [
        evaluate_text(argument, resolve_reference) for argument in split_arguments(tokens[start:])
    ]
    url, label = values[0], values[-1]
    if start == 0:
        return LinkCell(cached_text or label or "", url)
    # Inside a function such as IF, only the cached text shows that the link is the result.
    is_url_known = url == "" or cached_text == label
    return LinkCell(cached_text, url if is_url_known else None)


def split_arguments(tokens: list[Token]) -> list[list[Token]]:
    """Return the arguments of the function call that `tokens` starts with."""
    arguments: list[list[Token]] = [[]]
    depth = 0
    for token in tokens[1:]:
        if token.subtype == Token.OPEN:
            depth += 1
        elif token.subtype == Token.CLOSE:
            depth -= 1
        if depth < 0:
            break
        if depth == 0 and token.type == Token.SEP:
            arguments.append([])
        else:
            arguments[-1].append(token)
    return arguments


def evaluate_text(tokens: list[Token], resolve_reference: ReferenceResolver) -> str | None:
    """Return the value of an expression that only concatenates operands, or else None."""
    text = ""
    for token in tokens:
        if token.type == Token.OPERAND:
            value = evaluate_operand(token, resolve_reference)
            # Without a bound, a chain of cells could double the text at each step.
            if value is None or len(text) + len(value) > MAX_LINK_LENGTH:
                return None
            text += value
        elif not is_concatenation_token(token):
            return None
    return text.strip()


def evaluate_operand(token: Token, resolve_reference: ReferenceResolver) -> str | None:
    if token.subtype == Token.TEXT:
        return str(token.value)[1:-1].replace('""', '"')
    if token.subtype == Token.RANGE:
        return resolve_reference(token.value)
    return token.value if token.value.isdigit() else None


def is_concatenation_token(token: Token) -> bool:
    if token.subtype == Token.OPEN:
        return token.value.upper() in CONCATENATION_FUNCTIONS
    return token.value == "&" or token.type == Token.SEP or token.subtype == Token.CLOSE
