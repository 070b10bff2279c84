"""`python -m dev.write_openapi PATH` writes the API's OpenAPI document. It needs no settings."""

import json
import sys
from pathlib import Path
from typing import Any

from flask import Flask

from lightstack.api import install_api


def build_openapi_document() -> dict[str, Any]:
    return dict(install_api(Flask(__name__)).spec.to_dict())


if __name__ == "__main__":
    Path(sys.argv[1]).write_text(json.dumps(build_openapi_document(), indent=2) + "\n")
