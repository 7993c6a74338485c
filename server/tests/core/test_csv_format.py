from itertools import product

import pytest

from behalfly.core.csv_format import escape_cell, format_csv, unescape_cell


def test_output_is_quoted_utf8_with_a_byte_order_mark():
    assert format_csv([['Zoë; "A"', None, -1]]).decode() == '\ufeff"Zoë; ""A""","","-1"\r\n'


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", " =1", "\t1", "＝1"])
def test_text_that_starts_like_a_formula_is_escaped(text):
    assert format_csv([[text]]).decode("utf-8-sig") == f'"\'{text}"\r\n'


def test_unescape_is_the_inverse_of_escape():
    texts = ["".join(characters) for characters in product("'= \ta", repeat=4)]

    assert [unescape_cell(escape_cell(text)) for text in texts] == texts
