import struct

# Pillow has no exception class for malformed metadata; reading or writing it raises any of these.
METADATA_ERRORS = (
    AttributeError,
    LookupError,
    OSError,
    SyntaxError,
    TypeError,
    ValueError,
    struct.error,
)


class InvalidImageError(Exception):
    """The file cannot be used as an image."""


class EmptyImageError(InvalidImageError):
    """The file has no bytes."""


class UnrecognisedImageError(InvalidImageError):
    """The content matches no supported format."""


class TruncatedImageError(InvalidImageError):
    """The file ends before the end that its own structure declares."""


class OversizedImageError(InvalidImageError):
    """The pixel count exceeds MAX_PIXEL_COUNT."""
