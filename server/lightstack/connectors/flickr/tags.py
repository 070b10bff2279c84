from collections.abc import Iterable


def format_tags(tags: Iterable[str]) -> str:
    """Join tags with spaces. Flickr has no escape for `"`, so that character is removed."""
    spellings = (tag.replace('"', "").strip() for tag in tags)
    return " ".join(_quote_tag(spelling) for spelling in spellings if spelling)


def _quote_tag(tag: str) -> str:
    has_separator = any(character.isspace() or character == "," for character in tag)
    return f'"{tag}"' if has_separator else tag
