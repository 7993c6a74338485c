"""Import of the same-named module from every domain."""

from importlib import import_module
from importlib.util import find_spec
from pkgutil import iter_modules

import behalfly


def import_domain_modules(module_name: str) -> None:
    """Import `behalfly.<domain>.<module_name>` from each domain that has it."""
    for package in iter_modules(behalfly.__path__, prefix="behalfly."):
        qualified_name = f"{package.name}.{module_name}"
        if package.ispkg and find_spec(qualified_name):
            import_module(qualified_name)
