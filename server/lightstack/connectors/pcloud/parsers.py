"""Pure parsers of pCloud's responses."""

from email.utils import parsedate_to_datetime

from lightstack.connectors.directory_scan import DirectoryPage, Entry, ScanCursor
from lightstack.connectors.http import JsonObject, translate_parse_errors
from lightstack.connectors.identity import Credentials, RemoteIdentity
from lightstack.connectors.storage import (
    Change,
    ChangePage,
    CursorExpiredError,
    RemoteDirectory,
    RemoteFile,
    RemovedDirectory,
    RemovedFile,
)

# An accepted share needs no scan: pCloud reports each item in it as created.
_EVENTS_THAT_NEED_A_SCAN = ("reset", "removedsharein")


@translate_parse_errors()
def parse_identity(body: JsonObject, credentials: Credentials) -> RemoteIdentity:
    """User ids are qualified by host, because each region has its own accounts."""
    return RemoteIdentity(
        remote_user_id=f"{body['userid']}@{credentials.extra['hostname']}",
        display_name=body["email"],
        credentials=credentials,
    )


@translate_parse_errors()
def parse_listing(body: JsonObject) -> DirectoryPage:
    return DirectoryPage(list(map(_parse_entry, body["metadata"].get("contents", []))))


@translate_parse_errors()
def parse_created_directory(body: JsonObject) -> RemoteDirectory:
    return _parse_directory(body["metadata"])


@translate_parse_errors()
def parse_diff_id(body: JsonObject) -> str:
    return str(body["diffid"])


@translate_parse_errors()
def parse_diff(body: JsonObject) -> ChangePage:
    events = body["entries"]
    if any(event["event"] in _EVENTS_THAT_NEED_A_SCAN for event in events):
        raise CursorExpiredError(detail="The diff holds a reset or a removed share")
    changes = [change for event in events for change in _parse_event(event)]
    # A directory that moved during the first scan may never have been listed.
    moved_directory_ids = [
        str(event["metadata"]["folderid"]) for event in events if event["event"] == "modifyfolder"
    ]
    cursor = ScanCursor(revision=parse_diff_id(body), pending_directory_ids=moved_directory_ids)
    return ChangePage(changes=changes, cursor=cursor.model_dump_json(), has_more=bool(events))


@translate_parse_errors()
def parse_upload(body: JsonObject) -> tuple[RemoteFile, str | None]:
    """Return the stored file and its SHA-1, which the documented response omits."""
    checksums = body.get("checksums") or [{}]
    return _parse_file(body["metadata"][0]), checksums[0].get("sha1")


@translate_parse_errors()
def parse_download_location(body: JsonObject) -> str:
    return f"{body['hosts'][0]}{body['path']}"


def _parse_event(event: JsonObject) -> list[Change]:
    match event["event"], event.get("metadata", {}):
        case "createfile" | "modifyfile", {"deletedfileid": replaced_id} as metadata:
            # A file that another one replaces gets no `deletefile` event.
            return [RemovedFile(str(replaced_id)), _parse_file(metadata)]
        case "createfile" | "modifyfile" | "createfolder" | "modifyfolder", metadata:
            return [_parse_entry(metadata)]
        case "deletefile", metadata:
            return [RemovedFile(str(metadata["fileid"]))]
        case "deletefolder", metadata:
            return [RemovedDirectory(str(metadata["folderid"]))]
        case _:
            return []


def _parse_entry(metadata: JsonObject) -> Entry:
    return _parse_directory(metadata) if metadata["isfolder"] else _parse_file(metadata)


def _parse_directory(metadata: JsonObject) -> RemoteDirectory:
    return RemoteDirectory(
        remote_id=str(metadata["folderid"]),
        parent_id=str(metadata["parentfolderid"]),
        name=metadata["name"],
    )


def _parse_file(metadata: JsonObject) -> RemoteFile:
    """`width` and `height` are ignored: whether they apply EXIF orientation is undocumented."""
    return RemoteFile(
        remote_id=str(metadata["fileid"]),
        directory_id=str(metadata["parentfolderid"]),
        name=metadata["name"],
        version=str(metadata["hash"]),
        modified_at=parsedate_to_datetime(metadata["modified"]),
    )
