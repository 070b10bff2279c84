from tests.support.libraries import open_library

__all__ = ["open_library"]
