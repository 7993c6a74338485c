"""Write openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from behalfly.api import create_api

OUTPUT_PATH = Path(__file__).parents[1] / "openapi.json"

if __name__ == "__main__":
    OUTPUT_PATH.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")
