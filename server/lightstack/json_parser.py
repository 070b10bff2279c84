"""Reads JSON request bodies."""

import json

from flask import Request
from marshmallow import Schema
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import UnsupportedMediaType

from lightstack.errors import ValidationFailedError


class StrictJsonParser(FlaskParser):
    """webargs reads a body of another type as empty, so an edit would succeed without saving."""

    def load_json(self, req: Request, schema: Schema) -> object:
        if not req.is_json:
            raise UnsupportedMediaType("Content-Type must be application/json")
        try:
            return json.loads(req.get_data())
        except (RecursionError, ValueError) as error:
            raise ValidationFailedError({"json": ["Invalid JSON body."]}) from error
