"""Parses the arguments of the browsing routes."""

from functools import lru_cache
from typing import Any

from flask import request

from lightstack.json_parser import StrictJsonParser
from lightstack.photos.request_schemas import ReadQuerySchema

PARSED_QUERY_CACHE_SIZE = 1024


class CachingQueryParser(StrictJsonParser):
    """A cached page repeats its query string, whose `ReadQuery` is immutable and so reusable."""

    def parse(self, argmap: Any, *arguments: Any, **options: Any) -> Any:
        if isinstance(argmap, ReadQuerySchema):
            return _parse_read_query(argmap, request.query_string)
        return super().parse(argmap, *arguments, **options)


@lru_cache(maxsize=PARSED_QUERY_CACHE_SIZE)
def _parse_read_query(schema: ReadQuerySchema, _query_string: bytes) -> Any:
    """`_query_string` is only the cache key: the parser reads it from the current request."""
    return StrictJsonParser().parse(schema, location="query")
