import os
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lightstack.media.cache import MediaCache, MediaKey

MAX_BYTES = 1000


def create_key(index: int) -> MediaKey:
    return MediaKey("account", f"file-{index}", "version", "640")


def add_entry(cache: MediaCache, index: int, size_bytes: int) -> Path:
    return cache.get_or_create(create_key(index), lambda path: path.write_bytes(bytes(size_bytes)))


@given(st.lists(st.integers(1, 400), min_size=1, max_size=40))
def test_the_cache_never_exceeds_its_limit(sizes: list[int]) -> None:
    with TemporaryDirectory() as directory:
        cache = MediaCache(Path(directory), MAX_BYTES)
        for index, size_bytes in enumerate(sizes):
            add_entry(cache, index, size_bytes)

            assert sum(path.stat().st_size for path in Path(directory).glob("*/*")) <= MAX_BYTES


def test_the_least_recently_used_entry_is_evicted(tmp_path: Path) -> None:
    cache = MediaCache(tmp_path, MAX_BYTES)
    for index in range(3):
        os.utime(add_entry(cache, index, 300), (index, index))
    cache.find_entry(create_key(0))

    add_entry(cache, 3, 300)

    assert [index for index in range(4) if cache.find_entry(create_key(index))] == [0, 2, 3]


def test_an_entry_above_the_limit_can_still_be_served(tmp_path: Path) -> None:
    assert add_entry(MediaCache(tmp_path, MAX_BYTES), 0, 2 * MAX_BYTES).exists()


def test_an_interrupted_write_leaves_no_file(tmp_path: Path) -> None:
    def write_partially(path: Path) -> None:
        path.write_bytes(b"partial")
        raise ConnectionError

    with pytest.raises(ConnectionError):
        MediaCache(tmp_path, MAX_BYTES).get_or_create(create_key(0), write_partially)

    assert list(tmp_path.glob("*/*")) == []
