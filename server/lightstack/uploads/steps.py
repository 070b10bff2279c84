"""The calls that follow a stored photo. Each is recorded, and a refusal only adds a notice."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from functools import partial
from typing import TypeVarTuple

from lightstack.connectors.errors import NotFoundError, RequestRejectedError
from lightstack.connectors.identity import RemoteAccount
from lightstack.connectors.uploading import AlbumEditor, GroupEditor, LocationEditor, UploadFinisher
from lightstack.uploads.attempt import Attempt
from lightstack.uploads.batch_albums import add_to_new_album

REFUSALS = (RequestRejectedError, NotFoundError)
ArgumentsT = TypeVarTuple("ArgumentsT")


@dataclass(frozen=True)
class Step:
    """`run` may return a notice. `failure_notice` tells the user what did not happen."""

    key: str
    failure_notice: str
    run: Callable[[], str | None]


def run_pending_steps(attempt: Attempt, photo_id: str) -> None:
    lease = attempt.lease
    for step in list_pending_steps(attempt, photo_id):
        try:
            notice = step.run()
        except REFUSALS as error:
            notice = f"{step.failure_notice} {error.message}"
        notices = lease.upload.notices
        lease.save(
            completed_steps=[*lease.upload.completed_steps, step.key],
            notices=notices if notice is None or notice in notices else [*notices, notice],
        )


def list_pending_steps(attempt: Attempt, photo_id: str) -> list[Step]:
    """The location comes first, so that a withheld one is gone before the photo is shared."""
    steps = [
        *_list_location_steps(attempt, photo_id),
        *_list_finishing_steps(attempt, photo_id),
        *_list_album_steps(attempt, photo_id),
        *_list_group_steps(attempt, photo_id),
    ]
    return [step for step in steps if step.key not in attempt.lease.upload.completed_steps]


def _list_location_steps(attempt: Attempt, photo_id: str) -> Iterator[Step]:
    editor, location = attempt.uploader, attempt.submission.location
    if not isinstance(editor, LocationEditor):
        return
    if location is not None:
        run = _bind_call(attempt, editor.set_location, photo_id, location)
        yield Step("location", "The location wasn't saved.", run)
    if attempt.submission.removes_location:
        run = _bind_call(attempt, editor.remove_location, photo_id)
        yield Step("location", "The photo's original location may still be showing.", run)


def _list_finishing_steps(attempt: Attempt, photo_id: str) -> Iterator[Step]:
    if isinstance(attempt.uploader, UploadFinisher):
        request = attempt.build_request(attempt.describe_original())
        run = _bind_call(attempt, attempt.uploader.finish_upload, photo_id, request)
        yield Step("finish", "Some of the photo's details weren't saved.", run)


def _list_album_steps(attempt: Attempt, photo_id: str) -> Iterator[Step]:
    editor = attempt.uploader
    if not isinstance(editor, AlbumEditor):
        return
    for album_id in attempt.submission.album_ids:
        run = _bind_call(attempt, editor.add_to_album, photo_id, album_id)
        yield Step(f"album {album_id}", "The photo wasn't added to an album.", run)
    for title in attempt.submission.new_album_titles:
        run = partial(add_to_new_album, attempt, editor, photo_id, title)
        yield Step(f"new_album {title}", f"The photo wasn't added to “{title}”.", run)


def _list_group_steps(attempt: Attempt, photo_id: str) -> Iterator[Step]:
    editor = attempt.uploader
    if not isinstance(editor, GroupEditor):
        return
    for group_id in attempt.submission.group_ids:
        run = _bind_call(attempt, editor.add_to_group, photo_id, group_id)
        yield Step(f"group {group_id}", "The photo wasn't added to a group.", run)


def _bind_call(
    attempt: Attempt,
    method: Callable[[RemoteAccount, *ArgumentsT], str | None],
    *arguments: *ArgumentsT,
) -> Callable[[], str | None]:
    return lambda: attempt.call_service(lambda account: method(account, *arguments))
