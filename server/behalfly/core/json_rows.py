"""Several lists in one statement.

Executing a statement costs the API process more than parsing a few dozen rows of JSON.
"""

from typing import Any

from sqlalchemy import JSON, ColumnElement, Select, func, select


def select_json_rows(statement: Select[*tuple[Any, ...]]) -> ColumnElement[Any]:
    """Select the rows of `statement` as one value: a list of dicts by column name, in order."""
    rows = select(statement.subquery().table_valued())
    return func.array_to_json(func.array(rows.scalar_subquery()), type_=JSON)
