"""Flickr's image host and web pages. Neither asks for a token."""

import zlib

from flask import Blueprint, Response, abort, render_template

from dev.simulators.base import SimulatorContext
from dev.simulators.flickr.library import Library
from dev.simulators.flickr.sizes import list_sizes
from dev.simulators.images import send_image

ICON_EDGE = 150
UNKNOWN_SIZE_WIDTH, UNKNOWN_SIZE_HEIGHT = 500, 375


class StaticRoutes:
    def __init__(self, context: SimulatorContext, library: Library) -> None:
        self._context = context
        self._library = library

    def register_routes(self, blueprint: Blueprint) -> None:
        blueprint.add_url_rule("/static/<server>/<file_name>", "image", self.send_photo)
        blueprint.add_url_rule("/buddyicons/<farm>/<server>/<name>.jpg", "icon", self.send_icon)
        blueprint.add_url_rule(
            "/<any(photos, people, groups):section>/<path:path>", "web_page", self.render_web_page
        )

    def send_photo(self, server: str, file_name: str) -> Response:
        photo = self._library.photos.get(file_name.partition("_")[0])
        if photo is None:
            abort(404)
        size = next((size for size in list_sizes(photo) if size.file_name == file_name), None)
        if size is None:
            abort(404)
        if photo.upload_id is None:
            samples = self._context.sample_photos
            source_path = samples[photo.sample_index % len(samples)].path
        else:
            source_path = self._context.uploads.get_path(photo.upload_id)
            if size.label == "Original":
                return send_image(
                    source_path, f"image/{photo.original_format.replace('jpg', 'jpeg')}"
                )
        width, height = size.width or UNKNOWN_SIZE_WIDTH, size.height or UNKNOWN_SIZE_HEIGHT
        return send_image(self._context.renderer.render_jpeg(source_path, width, height))

    def send_icon(self, farm: str, server: str, name: str) -> Response:
        nsid = name.partition("_")[0]
        samples = self._context.sample_photos
        sample = samples[zlib.crc32(nsid.encode()) % len(samples)]
        return send_image(self._context.renderer.render_jpeg(sample.path, ICON_EDGE, ICON_EDGE))

    def render_web_page(self, section: str, path: str) -> str:
        return render_template("web_page.html", service_name="Flickr", title=f"/{section}/{path}")
