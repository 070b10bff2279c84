"""The rules of `photos.search`."""

from lightstack.connectors.flickr.client import Parameter
from lightstack.connectors.queries import PageRequest, SearchQuery
from lightstack.connectors.records import Page, Photo

MAX_REACHABLE_RESULT_COUNT = 4000
EARLIEST_UPLOAD_TIMESTAMP = 1


def build_search_parameters(query: SearchQuery) -> dict[str, Parameter]:
    parameters: dict[str, Parameter] = {
        "text": query.text,
        "user_id": query.owner_remote_id,
        "contacts": "all" if query.is_contacts_only else None,
        "media": "photos",
    }
    if query.centre is None:
        return parameters | {"sort": "relevance" if query.text else None}
    return parameters | {
        "lat": f"{query.centre.lat:.6f}",
        "lon": f"{query.centre.lon:.6f}",
        "radius": f"{query.radius_km:g}",
        "radius_units": "km",
        # Without such a "limiting agent", a geo query returns only the last 12 hours of uploads.
        "min_upload_date": EARLIEST_UPLOAD_TIMESTAMP,
    }


def limit_search_page(results: Page[Photo], page: PageRequest) -> Page[Photo]:
    """End the list at the last reachable result. Past it, Flickr repeats earlier ones."""
    preceding_count = (page.parse_number() - 1) * page.size
    reachable_count = max(0, MAX_REACHABLE_RESULT_COUNT - preceding_count)
    return Page(
        results.items[:reachable_count],
        results.next_page_token if reachable_count > page.size else None,
        results.total_count and min(results.total_count, MAX_REACHABLE_RESULT_COUNT),
    )
