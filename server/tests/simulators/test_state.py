from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

from dev.simulators.flickr.models import Photo
from dev.simulators.locations import CINCINNATI
from dev.simulators.state import SeededMap, StateStore


def test_record_survives_a_restart(tmp_path: Path) -> None:
    photo = Photo("1", "owner", "Größe", 3, 2, 0, tags=("a b",), location=CINCINNATI)
    StateStore(tmp_path / "state").open_map("photos", Photo).put(photo.id, photo)

    assert StateStore(tmp_path / "state").open_map("photos", Photo).get(photo.id) == photo


def test_concurrent_writes_are_all_stored(tmp_path: Path) -> None:
    numbers = StateStore(tmp_path / "state").open_map("numbers", int)

    with ThreadPoolExecutor(16) as executor:
        list(executor.map(lambda number: numbers.put(str(number), number), range(200)))

    stored = StateStore(tmp_path / "state").open_map("numbers", int)
    assert sorted(stored.values()) == list(range(200))


def test_changes_to_a_seed_keep_their_order_after_a_restart(tmp_path: Path) -> None:
    seed = {"a": 1, "b": 2}
    numbers = SeededMap(seed, StateStore(tmp_path / "state").open_map("numbers", int))
    numbers.put("c", 3)
    numbers.put("a", 10)

    restarted = SeededMap(seed, StateStore(tmp_path / "state").open_map("numbers", int))

    assert restarted.values() == [10, 2, 3]
