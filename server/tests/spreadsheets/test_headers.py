import pytest

from behalfly.spreadsheets.parsing.errors import UnreadableFileError
from tests.support.spreadsheets import parse_applications, parse_content

COLUMNS = '{"company": 0, "roleTitle": 1}'


def test_data_row_with_one_header_keyword_is_not_the_header():
    content = "Who,What,Outcome\nAcme,Analyst,Offer\nBirch,Analyst,Applied\n"

    assert len(parse_applications(content, columns=COLUMNS)) == 2


def test_header_line_zero_reads_a_file_without_a_header():
    content = "Acme,Analyst\nBirch,Analyst\n"

    assert len(parse_applications(content, header_line=0, columns=COLUMNS)) == 2


def test_application_above_the_header_is_reported():
    [error] = parse_content("Acme,Analyst\nCompany,Role\nBirch,Analyst\n").errors

    assert (error.line, error.code) == (1, "above_header")


def test_second_header_with_other_columns_refuses_the_file():
    with pytest.raises(UnreadableFileError) as raised:
        parse_content("Company,Role\nAcme,Analyst\nRole,Company\nAnalyst,Birch\n")

    assert (raised.value.code, raised.value.line) == ("import_second_header", 3)
