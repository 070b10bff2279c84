"""Adds the API's ids, and what depends on the caller, to connector records."""

from dataclasses import dataclass

from marshmallow import Schema

from lightstack.accounts.snapshot import AccountSnapshot
from lightstack.connectors import records
from lightstack.connectors.ids import format_id

Fields = dict[str, object]
IdentifiedRecord = (
    records.Photo
    | records.Album
    | records.Group
    | records.Contact
    | records.Person
    | records.AlbumReference
    | records.GroupReference
)


@dataclass(frozen=True)
class Presenter:
    service: str
    account: AccountSnapshot | None

    def serialise(self, schema: Schema, record: object) -> bytes:
        body: str = schema.dumps(self._present_record(record), separators=(",", ":"))
        return body.encode()

    def _present_record(self, record: object) -> Fields:
        match record:
            case records.Page():
                return vars(record) | {
                    "items": [self._present_record(item) for item in record.items]
                }
            case records.PhotoDetails():
                return self._present_details(record)
            case records.Photo():
                return self._present_photo(record)
            case records.Album():
                return self._add_ids(record) | {"owner_id": self._format_owner_id(record)}
            case records.Group() | records.Contact() | records.Person():
                return self._add_ids(record)
        raise TypeError(f"record has the unsupported type {type(record).__name__}")

    def _present_details(self, details: records.PhotoDetails) -> Fields:
        return {
            **vars(details),
            **self._present_photo(details.photo),
            "albums": [self._add_ids(album) for album in details.albums],
            "groups": [self._add_ids(group) for group in details.groups],
        }

    def _present_photo(self, photo: records.Photo) -> Fields:
        own_remote_id = self.account.remote_user_id if self.account else None
        return self._add_ids(photo) | {
            "owner_id": self._format_owner_id(photo),
            "is_own": photo.owner_remote_id == own_remote_id,
            "taken_at": photo.taken_at.isoformat(timespec="seconds") if photo.taken_at else None,
            "lat": photo.location.lat if photo.location else None,
            "lon": photo.location.lon if photo.location else None,
        }

    def _add_ids(self, record: IdentifiedRecord) -> Fields:
        return vars(record) | {
            "id": format_id(self.service, record.remote_id),
            "service": self.service,
            "account_id": self.account.id if self.account else None,
        }

    def _format_owner_id(self, record: records.Photo | records.Album) -> str:
        return format_id(self.service, record.owner_remote_id)
