"""The routes under /api/v2. A login sees only its own albums and images."""

from collections.abc import Callable, Sequence
from dataclasses import replace

from flask import Blueprint, redirect, request
from flask.typing import ResponseReturnValue

from dev.simulators.base import SimulatorContext
from dev.simulators.locations import Location
from dev.simulators.logins import Login
from dev.simulators.smugmug.envelope import (
    Resource,
    SmugMugError,
    build_body,
    paginate,
    wrap_object,
    wrap_objects,
)
from dev.simulators.smugmug.library import Album, Image, Library
from dev.simulators.smugmug.resources import ResourceBuilder, build_image_uri


class ApiRoutes:
    def __init__(
        self, context: SimulatorContext, library: Library, authenticate: Callable[[], Login]
    ) -> None:
        self._context = context
        self._library = library
        self._authenticate = authenticate
        self._resources = ResourceBuilder(library, context.base_url)

    def register_routes(self, blueprint: Blueprint) -> None:
        blueprint.get("/api/v2!authuser")(self.get_user)
        blueprint.get("/api/v2/user/<nickname>!recentimages")(self.list_recent_images)
        blueprint.get("/api/v2/user/<nickname>!albums")(self.list_albums)
        blueprint.get("/api/v2/node/<nickname>!children")(self.list_children)
        blueprint.post("/api/v2/node/<nickname>!children")(self.create_album)
        blueprint.get("/api/v2/album/<key>")(self.get_album)
        blueprint.get("/api/v2/album/<key>!images")(self.list_album_images)
        blueprint.get("/api/v2/image/<image_id>")(self.get_image)
        blueprint.patch("/api/v2/image/<image_id>")(self.update_image)
        blueprint.get("/api/v2/image/<image_id>!sizedetails")(self.get_size_details)

    def get_user(self) -> Resource:
        login = self._authenticate()
        root_link = {"Node": {"Uri": f"/api/v2/node/{login.id}"}}
        user = {"NickName": login.id, "Name": login.name, "Uris": root_link}
        return build_body(wrap_object("User", user))

    def list_recent_images(self, nickname: str) -> Resource:
        images = self._library.list_recent_images(self._require_user(nickname).id)
        return self._build_image_page(images, locator="Image", album_link_name="ImageAlbum")

    def list_albums(self, nickname: str) -> Resource:
        albums, pages = paginate(self._library.list_albums(self._require_user(nickname).id))
        response = wrap_objects("Album", list(map(self._resources.build_album, albums)), pages)
        return build_body(response, self._resources.expand_albums(albums))

    def list_children(self, nickname: str) -> Resource:
        albums, pages = paginate(self._library.list_albums(self._require_user(nickname).id))
        return build_body(
            wrap_objects("Node", list(map(self._resources.build_node, albums)), pages)
        )

    def create_album(self, nickname: str) -> ResponseReturnValue:
        login, fields = self._require_user(nickname), request.get_json()
        with self._context.state.lock:
            if any(album.name == fields["Name"] for album in self._library.list_albums(login.id)):
                raise SmugMugError(409, "Conflict")
            key = f"Alb{len(self._library.albums) + 1:03}"
            album = Album(key, login.id, fields["Name"], fields.get("Privacy", "Public"))
            self._library.albums.put(key, album)
        return build_body(wrap_object("Node", self._resources.build_node(album))), 201

    def get_album(self, key: str) -> Resource:
        album = self._require_album(key)
        response = wrap_object("Album", self._resources.build_album(album))
        return build_body(response, self._resources.expand_albums([album]))

    def list_album_images(self, key: str) -> Resource:
        images = self._library.list_album_images(self._require_album(key))
        return self._build_image_page(images, locator="AlbumImage", album_link_name="Album")

    def get_image(self, image_id: str) -> ResponseReturnValue:
        """An id without the current serial is redirected."""
        image = self._require_image(image_id)
        if image_id != f"{image.key}-0":
            query = request.query_string.decode()
            return redirect(f"/smugmug{build_image_uri(image)}?{query}", 301)
        response = wrap_object("Image", self._resources.build_image(image))
        return build_body(response, self._resources.expand_images([image]))

    def update_image(self, image_id: str) -> Resource:
        fields = request.get_json()
        with self._context.state.lock:
            image = self._require_image(image_id)
            image = replace(
                image,
                title=fields.get("Title", image.title),
                caption=fields.get("Caption", image.caption),
                keywords=tuple(fields.get("KeywordArray", image.keywords)),
                location=_read_location(fields) if "Latitude" in fields else image.location,
            )
            self._library.images.put(image.key, image)
        return build_body(wrap_object("Image", self._resources.build_image(image)))

    def get_size_details(self, image_id: str) -> Resource:
        details = self._resources.build_size_details(self._require_image(image_id))
        return build_body(wrap_object("ImageSizeDetails", details))

    def _build_image_page(
        self, images: Sequence[Image], *, locator: str, album_link_name: str
    ) -> Resource:
        page_images, pages = paginate(images)
        resources = [self._resources.build_image(image, album_link_name) for image in page_images]
        expansions = self._resources.expand_images(page_images, album_link_name)
        return build_body(wrap_objects(locator, resources, pages), expansions)

    def _require_user(self, nickname: str) -> Login:
        login = self._authenticate()
        if login.id != nickname:
            raise SmugMugError(404, "Not Found")
        return login

    def _require_album(self, key: str) -> Album:
        login, album = self._authenticate(), self._library.albums.get(key)
        if album is None or album.login_id != login.id:
            raise SmugMugError(404, "Not Found")
        return album

    def _require_image(self, image_id: str) -> Image:
        login, image = self._authenticate(), self._library.images.get(image_id.partition("-")[0])
        if image is None or image.login_id != login.id:
            raise SmugMugError(404, "Not Found")
        return image


def _read_location(fields: Resource) -> Location | None:
    latitude, longitude = float(fields["Latitude"]), float(fields["Longitude"])
    return Location("", "", latitude, longitude) if latitude or longitude else None
