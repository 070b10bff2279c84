import time
from concurrent.futures import ThreadPoolExecutor

import pytest
from flask import Flask
from sqlalchemy import func

from dev.simulators.control_client import ControlClient
from lightstack.uploads.lease import Lease, LeaseLostError
from tests.support.upload_client import (
    UploadClient,
    load_only_upload,
    run_due_attempts,
    update_uploads,
)


def claim_upload(app: Flask) -> Lease | None:
    with app.app_context():
        return Lease.claim(load_only_upload(app).id)


@pytest.fixture
def lease(app: Flask, uploads: UploadClient) -> Lease:
    uploads.submit()
    lease = claim_upload(app)
    assert lease is not None
    return lease


def test_one_of_several_workers_gets_the_lease(app: Flask, uploads: UploadClient) -> None:
    uploads.submit()

    with ThreadPoolExecutor(8) as executor:
        leases = list(executor.map(claim_upload, [app] * 8))

    assert leases.count(None) == 7


@pytest.mark.usefixtures("lease")
def test_upload_of_a_crashed_worker_finishes_once_its_lease_expires(
    app: Flask, flickr: ControlClient
) -> None:
    assert run_due_attempts(app) == 0

    update_uploads(app, lease_expires_at=func.now())
    run_due_attempts(app)

    assert (load_only_upload(app).state, len(flickr.list_uploads())) == ("done", 1)


def test_superseded_worker_cannot_write(app: Flask, lease: Lease) -> None:
    update_uploads(app, lease_expires_at=func.now())
    claim_upload(app)

    with app.app_context(), pytest.raises(LeaseLostError):
        lease.finish("failed")


def test_checkpoint_reaches_the_next_attempt(app: Flask, lease: Lease) -> None:
    with app.app_context():
        lease.save_value("reserved_id", "42")
        lease.release(0, is_attempt_counted=True)

    next_lease = claim_upload(app)

    assert next_lease is not None
    assert next_lease.get_value("reserved_id") == "42"


@pytest.mark.parametrize("settings_overrides", [{"upload_lease_seconds": 0.3}])
def test_lease_is_renewed_while_work_runs(app: Flask, lease: Lease) -> None:
    first_expiry = lease.upload.lease_expires_at
    deadline = time.monotonic() + 30

    with app.app_context(), lease.renew_in_background():
        while load_only_upload(app).lease_expires_at == first_expiry:
            assert time.monotonic() < deadline, "The lease was never renewed"
            time.sleep(0.02)
