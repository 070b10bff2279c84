"""Photo lists, search and details."""

from concurrent.futures import Future, ThreadPoolExecutor
from contextvars import copy_context

from lightstack.connectors.errors import ServiceUnavailableError
from lightstack.connectors.flickr.client import FlickrClientMixin, Parameter
from lightstack.connectors.flickr.detail_parsers import DetailReplies, parse_photo_details
from lightstack.connectors.flickr.errors import FlickrApiError, ignore_codes, translate_not_found
from lightstack.connectors.flickr.photo_parsers import PHOTO_EXTRAS, parse_photo_page
from lightstack.connectors.flickr.search import build_search_parameters, limit_search_page
from lightstack.connectors.flickr.values import split_album_id
from lightstack.connectors.http import JsonObject
from lightstack.connectors.identity import RemoteAccount
from lightstack.connectors.queries import PageRequest, PhotoFilter, SearchQuery
from lightstack.connectors.records import Page, Photo, PhotoDetails

MAX_CONTACT_PHOTO_COUNT = 50
MAX_GEO_SEARCH_PAGE_SIZE = 250
SEARCH_UNAVAILABLE_CODE = 10


class FlickrPhotos(FlickrClientMixin):
    def list_explore_photos(self, account: RemoteAccount | None, page: PageRequest) -> Page[Photo]:
        return self._read_page("interestingness.getList", account, page)

    def list_photos(
        self, account: RemoteAccount | None, photo_filter: PhotoFilter, page: PageRequest
    ) -> Page[Photo]:
        added_before = photo_filter.added_before
        with translate_not_found(2, 5):
            return self._read_page(
                "people.getPhotos",
                account,
                page,
                user_id=photo_filter.owner_remote_id or "me",
                # Flickr's bound is inclusive, and it ignores a bound of zero.
                max_upload_date=max(1, int(added_before.timestamp()) - 1) if added_before else None,
            )

    def list_favourites(
        self, account: RemoteAccount | None, owner_id: str | None, page: PageRequest
    ) -> Page[Photo]:
        method = "favorites.getList" if account else "favorites.getPublicList"
        with translate_not_found(1):
            return self._read_page(method, account, page, user_id=owner_id)

    def list_contact_photos(self, account: RemoteAccount, page: PageRequest) -> Page[Photo]:
        """Flickr offers only one page of these."""
        page_number = page.parse_number()
        body = self.client.read(
            "photos.getContactsPhotos",
            account,
            count=min(page.size, MAX_CONTACT_PHOTO_COUNT),
            extras=PHOTO_EXTRAS,
        )
        photos = parse_photo_page(body, 1, self.client.endpoints).items
        return Page(photos if page_number == 1 else [], None, len(photos))

    def list_album_photos(
        self, account: RemoteAccount | None, album_id: str, page: PageRequest
    ) -> Page[Photo]:
        owner_id, photoset_id = split_album_id(album_id)
        with translate_not_found(1, 2):
            return self._read_page(
                "photosets.getPhotos", account, page, photoset_id=photoset_id, user_id=owner_id
            )

    def list_group_photos(
        self, account: RemoteAccount | None, group_id: str, page: PageRequest
    ) -> Page[Photo]:
        with translate_not_found(1, 2):
            return self._read_page("groups.pools.getPhotos", account, page, group_id=group_id)

    def search_photos(
        self, account: RemoteAccount | None, query: SearchQuery, page: PageRequest
    ) -> Page[Photo]:
        if query.centre is not None:
            page = PageRequest(page.token, min(page.size, MAX_GEO_SEARCH_PAGE_SIZE))
        try:
            with translate_not_found(2, 5):
                parameters = build_search_parameters(query)
                results = self._read_page("photos.search", account, page, **parameters)
        except FlickrApiError as error:
            if error.code == SEARCH_UNAVAILABLE_CODE:
                raise ServiceUnavailableError(detail=error.detail) from error
            raise
        return limit_search_page(results, page)

    def get_photo(self, account: RemoteAccount | None, photo_id: str) -> PhotoDetails:
        return self._read_details(account, photo_id, includes_sizes=True)

    def get_photo_metadata(self, account: RemoteAccount | None, photo_id: str) -> PhotoDetails:
        return self._read_details(account, photo_id, includes_sizes=False)

    def _read_details(
        self, account: RemoteAccount | None, photo_id: str, *, includes_sizes: bool
    ) -> PhotoDetails:
        with ThreadPoolExecutor(max_workers=4) as executor:

            def start_read(method: str) -> Future[JsonObject]:
                # The copied context carries the request's deadline into the thread.
                return executor.submit(
                    copy_context().run, lambda: self.client.read(method, account, photo_id=photo_id)
                )

            info = start_read("photos.getInfo")
            exif = start_read("photos.getExif")
            sizes = start_read("photos.getSizes") if includes_sizes else None
            contexts = start_read("photos.getAllContexts")
        with translate_not_found(1, 2):
            replies = DetailReplies(
                info=info.result(),
                exif=_get_result_unless_hidden(exif),
                sizes=_get_result_unless_hidden(sizes) if sizes else {},
                contexts=contexts.result(),
            )
        return parse_photo_details(replies, self.client.endpoints)

    def _read_page(
        self,
        method: str,
        account: RemoteAccount | None,
        page: PageRequest,
        /,
        **parameters: Parameter,
    ) -> Page[Photo]:
        page_number = page.parse_number()
        body = self.client.read(
            method, account, page=page_number, per_page=page.size, extras=PHOTO_EXTRAS, **parameters
        )
        return parse_photo_page(body, page_number, self.client.endpoints)


def _get_result_unless_hidden(reply: Future[JsonObject]) -> JsonObject:
    with ignore_codes(2):
        return reply.result()
    return {}
