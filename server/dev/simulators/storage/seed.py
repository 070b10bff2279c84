"""The initial libraries of the test logins, and large ones for benchmarks."""

from datetime import UTC, datetime, timedelta
from itertools import cycle, islice
from pathlib import Path

from dev.simulators.logins import PRIMARY_LOGIN_ID, SECONDARY_LOGIN_ID
from dev.simulators.sample_photos import SamplePhoto
from dev.simulators.storage.file_tree import FileTree

NEWEST_MODIFIED_AT = datetime(2026, 11, 20, 17, 30, tzinfo=UTC)
TEXT_FILE_PATH = Path(__file__).with_name("packing_list.txt")
BULK_FILES_PER_DIRECTORY = 1000
PHOTO_COUNTS = {
    PRIMARY_LOGIN_ID: {"/Camera Uploads": 32, "/Trips": 8, "/Trips/Weekends": 14, "/Prints": 6},
    SECONDARY_LOGIN_ID: {"/Portfolio": 9, "/Contact Sheets": 5},
}


def seed_libraries(tree: FileTree, sample_photos: list[SamplePhoto]) -> None:
    samples = cycle(sample_photos)
    for login_id, photo_counts in PHOTO_COUNTS.items():
        modified_at = NEWEST_MODIFIED_AT
        for path, photo_count in photo_counts.items():
            directory = tree.create_directories(login_id, path)
            for index, sample in enumerate(islice(samples, photo_count)):
                name = f"{sample.title}.jpg"
                if tree.find_child(directory, name):
                    name = f"{sample.title} {index}.jpg"
                tree.add_node(directory, name, sample.path, modified_at)
                modified_at -= timedelta(hours=31)
        documents = tree.create_directories(login_id, "/Documents")
        tree.add_node(documents, "Packing list.txt", TEXT_FILE_PATH, modified_at)


def seed_bulk_files(
    tree: FileTree, sample_photos: list[SamplePhoto], login_id: str, file_count: int
) -> None:
    """Ten files share each modification time, so that paging has ties to break."""
    samples = cycle(sample_photos)
    for first_index in range(0, file_count, BULK_FILES_PER_DIRECTORY):
        directory = tree.create_directories(login_id, f"/Archive/Roll {tree.node_count}")
        for index in range(first_index, min(first_index + BULK_FILES_PER_DIRECTORY, file_count)):
            modified_at = NEWEST_MODIFIED_AT - timedelta(minutes=index // 10)
            tree.add_node(directory, f"IMG_{index:06}.jpg", next(samples).path, modified_at)
