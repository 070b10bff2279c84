"""Conversion of service values that several connectors need."""

import math
from html.parser import HTMLParser

from lightstack.connectors.records import Coordinates


class _TextCollector(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.parts: list[str] = []

    def handle_data(self, data: str) -> None:
        self.parts.append(data)

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        if tag == "br":
            self.parts.append("\n")


def convert_html_to_text(html: str) -> str:
    if "<" not in html and "&" not in html:
        return html.strip()
    collector = _TextCollector()
    collector.feed(html)
    collector.close()
    return "".join(collector.parts).strip()


def parse_coordinates(lat: float | str | None, lon: float | str | None) -> Coordinates | None:
    """Return None for missing or invalid values and for 0, 0, which means "no location"."""
    if lat is None or lon is None or "" in (lat, lon):
        return None
    coordinates = Coordinates(float(lat), float(lon))
    is_valid = math.fabs(coordinates.lat) <= 90 and math.fabs(coordinates.lon) <= 180
    return coordinates if is_valid and coordinates != Coordinates(0, 0) else None
