"""The API and the worker each run in a new process, whose peak memory is theirs alone."""

import hashlib
import multiprocessing
import resource
import struct
import sys
from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from dev.backends import create_memory_backends
from dev.simulated_connectors import define_simulated_connectors
from dev.simulators.control_client import ControlClient
from lightstack.app import create_app
from lightstack.config import Settings
from lightstack.uploads.file_checks import MAX_FILE_SIZE_BYTES
from tests.support.api_client import AccountClient, read_json
from tests.support.image_files import build_image
from tests.support.upload_client import run_due_attempts

MAX_GROWTH_BYTES = 30_000_000


@dataclass(frozen=True)
class Job:
    settings: Settings
    simulator_url: str
    account: dict[str, Any]
    token: str
    path: Path


def write_largest_jpeg(path: Path) -> None:
    """A progressive JPEG that declares 192 megapixels: decoding it would take over 1 GB."""
    content = build_image(progressive=True)
    content = content.replace(struct.pack(">HH", 64, 96), struct.pack(">HH", 12_000, 16_000), 1)
    with path.open("wb") as stream:
        stream.write(content[:-2])
        stream.seek(MAX_FILE_SIZE_BYTES - 2)
        stream.write(content[-2:])


def post_file(account: AccountClient, job: Job) -> None:
    form = {"file": (job.path, "large.jpg")}
    read_json(account.send("POST", "/uploads", headers={"Idempotency-Key": "job-1"}, data=form))


def deliver_file(account: AccountClient, _job: Job) -> None:
    run_due_attempts(account.client.application)


def get_peak_memory_bytes() -> int:
    unit_bytes = 1 if sys.platform == "darwin" else 1024
    return resource.getrusage(resource.RUSAGE_SELF).ru_maxrss * unit_bytes


def measure_growth_bytes(action: Callable[[AccountClient, Job], None], job: Job) -> int:
    connectors = define_simulated_connectors(job.simulator_url)
    app = create_app(job.settings, create_memory_backends(), connectors)
    account = AccountClient(app.test_client(), job.account, job.token)
    account.get_json("/accounts")
    initial_bytes = get_peak_memory_bytes()
    action(account, job)
    return get_peak_memory_bytes() - initial_bytes


def test_200_mb_jpeg_is_streamed_by_api_and_worker(
    settings: Settings,
    simulator_url: str,
    owner: AccountClient,
    flickr: ControlClient,
    tmp_path: Path,
) -> None:
    job = Job(settings, simulator_url, owner.account, owner.token, tmp_path / "large.jpg")
    write_largest_jpeg(job.path)
    # A process that is spawned directly inherits this one's peak.
    context = multiprocessing.get_context("forkserver")

    with ProcessPoolExecutor(1, context, max_tasks_per_child=1) as executor:
        api_growth_bytes = executor.submit(measure_growth_bytes, post_file, job).result()
        worker_growth_bytes = executor.submit(measure_growth_bytes, deliver_file, job).result()

    with job.path.open("rb") as stream:
        expected_sha256 = hashlib.file_digest(stream, "sha256").hexdigest()
    assert [upload.sha256 for upload in flickr.list_uploads()] == [expected_sha256]
    assert api_growth_bytes < MAX_GROWTH_BYTES
    assert worker_growth_bytes < MAX_GROWTH_BYTES
