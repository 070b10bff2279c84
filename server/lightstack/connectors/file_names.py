import re
import unicodedata

# The union of what the services refuse in a file or directory name.
_FORBIDDEN_CHARACTERS = re.compile(r'[\x00-\x1f\x7f"*:<>?/\\|]')
# Leaves room, within the usual limit of 255 bytes, for a suffix such as ` (2)` and an extension.
MAX_NAME_SIZE_BYTES = 220


def sanitise_name(name: str) -> str:
    """Return a directory name, or a file name without its extension, that every service accepts."""
    allowed_name = _FORBIDDEN_CHARACTERS.sub("_", unicodedata.normalize("NFC", name))
    short_name = allowed_name.encode()[:MAX_NAME_SIZE_BYTES].decode(errors="ignore")
    return short_name.lstrip(" ~.").rstrip(" .") or "Untitled"
