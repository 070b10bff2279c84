"""How Flickr parses tags and encodes text."""

import html
import re

MAXIMUM_TAG_COUNT = 75
TAG_PATTERN = re.compile(r'(?:[^\s"]+=)?"[^"]*"|[^\s"]+')
MACHINE_TAG_PATTERN = re.compile(r"([a-z]\w*:[a-z]\w*=)(.+)", re.IGNORECASE | re.ASCII)
ALLOWED_MARKUP_PATTERN = re.compile(r"(</?(?:a|b|i|u|em|strong|blockquote)(?:\s[^<>]*)?>)")


def parse_tags(text: str) -> tuple[str, ...]:
    """Split at spaces outside double quotes. Of tags with one clean form, the first is kept."""
    tags_by_clean_form: dict[str, str] = {}
    for match in TAG_PATTERN.findall(text):
        raw_tag = match.replace('"', "").strip()
        if raw_tag:
            tags_by_clean_form.setdefault(clean_tag(raw_tag) or raw_tag, raw_tag)
    return tuple(tags_by_clean_form.values())


def is_machine_tag(raw_tag: str) -> bool:
    return MACHINE_TAG_PATTERN.fullmatch(raw_tag) is not None


def clean_tag(raw_tag: str) -> str:
    match = MACHINE_TAG_PATTERN.fullmatch(raw_tag)
    prefix, value = match.groups() if match else ("", raw_tag)
    return (prefix + "".join(filter(str.isalnum, value))).lower()


def encode_description(description: str) -> str:
    """Keep the markup that Flickr allows, and entity-encode the rest."""
    parts = ALLOWED_MARKUP_PATTERN.split(description)
    return "".join(
        part if index % 2 else html.escape(html.unescape(part)).replace("&#x27;", "'")
        for index, part in enumerate(parts)
    )


def encode_group_name(name: str) -> str:
    return html.escape(name).replace("&#x27;", "&#039;")
