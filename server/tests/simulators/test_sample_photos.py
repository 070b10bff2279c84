from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.simulators.generated_photos import generate_photos
from dev.simulators.locations import CINCINNATI
from dev.simulators.sample_photos import SamplePhoto, load_sample_photos


def test_file_name_gives_title_tags_and_location(tmp_path: Path) -> None:
    path = tmp_path / "roebling-bridge-at-night.jpg"
    path.touch()

    assert load_sample_photos(tmp_path) == [
        SamplePhoto(path, "Roebling Bridge at Night", ("roebling", "bridge", "night"), CINCINNATI)
    ]


def test_directory_without_photos_names_the_setting(tmp_path: Path) -> None:
    with pytest.raises(FileNotFoundError, match="SAMPLE_PHOTOS_DIRECTORY"):
        load_sample_photos(tmp_path)


@given(sample_count=st.integers(1, 80))
def test_generated_titles_are_unique_for_any_sample_count(sample_count: int) -> None:
    samples = [SamplePhoto(Path(), f"Sample {index}", (), None) for index in range(sample_count)]

    titles = {photo.title for photo in generate_photos(samples, 200)}

    assert len(titles) == 200
