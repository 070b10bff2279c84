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
