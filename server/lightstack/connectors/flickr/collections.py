"""Albums, groups, contacts and people."""

from lightstack.connectors.flickr import collection_parsers as parsers
from lightstack.connectors.flickr.client import FlickrClientMixin
from lightstack.connectors.flickr.errors import translate_not_found
from lightstack.connectors.flickr.values import split_album_id
from lightstack.connectors.identity import RemoteAccount
from lightstack.connectors.queries import PageRequest
from lightstack.connectors.records import Album, Contact, Group, Page, Person


class FlickrCollections(FlickrClientMixin):
    def list_albums(
        self, account: RemoteAccount | None, owner_id: str | None, page: PageRequest
    ) -> Page[Album]:
        user_id = _get_user_id(account, owner_id)
        page_number = page.parse_number()
        with translate_not_found(1):
            body = self.client.read(
                "photosets.getList",
                account,
                user_id=user_id,
                page=page_number,
                per_page=page.size,
                primary_photo_extras="url_z",
            )
        return parsers.parse_album_page(body, user_id, page_number, self.client.endpoints)

    def get_album(self, account: RemoteAccount | None, album_id: str) -> Album:
        owner_id, photoset_id = split_album_id(album_id)
        with translate_not_found(1, 2):
            body = self.client.read(
                "photosets.getInfo", account, photoset_id=photoset_id, user_id=owner_id
            )
        return parsers.parse_album_info(body, self.client.endpoints)

    def list_groups(
        self, account: RemoteAccount | None, owner_id: str | None, page: PageRequest
    ) -> Page[Group]:
        """Flickr returns all of a person's groups at once."""
        is_own_list = owner_id is None
        page_number = page.parse_number()
        with translate_not_found(1):
            body = self.client.read(
                "people.getGroups" if is_own_list else "people.getPublicGroups",
                account,
                user_id=_get_user_id(account, owner_id),
                extras="throttle,restrictions" if is_own_list else None,
            )
        endpoints = self.client.endpoints
        return parsers.parse_group_page(body, page_number, endpoints, is_member=is_own_list)

    def search_groups(
        self, account: RemoteAccount | None, text: str, page: PageRequest
    ) -> Page[Group]:
        page_number = page.parse_number()
        body = self.client.read(
            "groups.search", account, text=text, page=page_number, per_page=page.size
        )
        return parsers.parse_group_page(body, page_number, self.client.endpoints, is_member=False)

    def get_group(self, account: RemoteAccount | None, group_id: str) -> Group:
        with translate_not_found(1):
            body = self.client.read("groups.getInfo", account, group_id=group_id)
        return parsers.parse_group_info(body, self.client.endpoints)

    def list_contacts(self, account: RemoteAccount, page: PageRequest) -> Page[Contact]:
        page_number = page.parse_number()
        body = self.client.read("contacts.getList", account, page=page_number, per_page=page.size)
        return parsers.parse_contact_page(body, page_number, self.client.endpoints)

    def get_person(self, account: RemoteAccount | None, person_id: str) -> Person:
        with translate_not_found(1, 5):
            body = self.client.read("people.getInfo", account, user_id=person_id)
        return parsers.parse_person(body, self.client.endpoints)


def _get_user_id(account: RemoteAccount | None, owner_id: str | None) -> str:
    if owner_id is not None:
        return owner_id
    if account is None:
        raise ValueError("owner_id is required when account is None")
    return account.remote_user_id
