import pytest

from behalfly.preferences.normalization import CompanySet, normalize_company, normalize_role


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("Acme, Inc.", "ACME"),
        ("Acme,Inc", "acme"),
        ("Acme (UK) Ltd.", "Acme"),
        ("Samsung Electronics Co., Ltd.", "Samsung Electronics"),
        ("Müller & Söhne GmbH & Co. KG", "Muller and Sohne"),
        ("Café Étoile S.A.", "CAFE ETOILE"),
        ("Ørsted A/S", "Orsted"),
        ("The Coca-Cola Company", "Coca Cola"),
        ("McDonald’s", "McDonalds"),
        ("N.A.S.A.", "NASA"),
        ("ＡＣＭＥ", "Acme"),
        ("株式会社メルカリ", "メルカリ"),
        ("ЯНДЕКС", "Яндекс"),
        ("ООО «Яндекс»", "Яндекс"),
        ("AB Volvo", "Volvo"),
        ("㈜카카오", "카카오"),
        ("Amazon.com, Inc.", "Amazon"),
        ("Acme Co.Ltd.", "Acme™"),
        ("Macy´s", "Macyʼs"),
        ("Canva Pty. Limited", "Canva"),
        ("Klarna Bank AB (publ)", "Klarna Bank"),
        ("Cemex, S.A.B. de C.V.", "Cemex"),
        ("Acme Limited Liability Company", "Acme"),
    ],
)
def test_spellings_of_one_company_have_the_same_key(first, second):
    assert normalize_company(first) == normalize_company(second)


@pytest.mark.parametrize(
    ("first", "second"),
    [("Meta", "Metabase"), ("Meta", "Meta Materials"), ("SAS", "AB"), ("!!!", "???")],
)
def test_different_companies_have_different_keys(first, second):
    assert normalize_company(first) != normalize_company(second)


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("腾讯", "阿里巴巴"),
        ("Яндекс", "Сбербанк"),
        ("삼성", "현대"),
        ("バンク", "パンク"),
        ("कुल", "कल"),
        ("Мой", "Мои"),
    ],
)
def test_different_non_latin_companies_have_different_keys(first, second):
    assert normalize_company(first) != normalize_company(second)


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ("Design Lead, Payments", "design lead - payments"),
        ("Sr. Front-End Engineer", "Senior Frontend Engineer"),
    ],
)
def test_spellings_of_one_role_have_the_same_key(first, second):
    assert normalize_role(first) == normalize_role(second)


@pytest.mark.parametrize(
    ("first", "second"),
    [("C++ Developer", "C# Developer"), ("Designer", "Senior Designer"), ("SDE I", "SDE II")],
)
def test_different_roles_have_different_keys(first, second):
    assert normalize_role(first) != normalize_role(second)


@pytest.mark.parametrize(
    ("entry", "company", "expected"),
    [
        ("Pepsi Co", "PepsiCo, Inc.", True),
        ("Google, Meta", "Meta Inc", True),
        ("“Google”, “Meta”", "Meta", True),
        ("“Paul, Weiss”", "Paul Weiss LLP", True),
        ("“Paul, Weiss”", "Paul", False),
        ("Acme, Inc.", "Globex, Inc.", False),
        ("Acme,", "", False),
    ],
)
def test_exclusion_entry_matches_the_companies_that_it_names(entry, company, expected):
    assert (company in CompanySet([entry])) is expected
