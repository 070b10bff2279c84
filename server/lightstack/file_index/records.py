"""Presents files as photos and directories as albums."""

from dataclasses import replace
from functools import partial

from lightstack.connectors.capabilities import ServiceInfo
from lightstack.connectors.identity import RemoteAccount
from lightstack.connectors.media_urls import build_renditions, format_media_url
from lightstack.connectors.records import Album, Camera, Photo
from lightstack.connectors.storage import RemoteFile
from lightstack.connectors.values import parse_coordinates
from lightstack.file_index.queries import DirectorySummary
from lightstack.images.metadata import ImageMetadata


def format_file_url(
    info: ServiceInfo, account: RemoteAccount, file: RemoteFile, variant: str
) -> str:
    return format_media_url(info.service, account.account_id, file.remote_id, variant, file.version)


def create_photo(info: ServiceInfo, account: RemoteAccount, file: RemoteFile) -> Photo:
    format_url = partial(format_file_url, info, account, file)
    renditions = build_renditions(format_url, file.width, file.height)
    return Photo(
        remote_id=file.remote_id,
        owner_remote_id=account.remote_user_id,
        owner_name=account.display_name,
        # Not `PurePosixPath.stem`: a name on Google Drive can contain a slash.
        title=file.name.rpartition(".")[0],
        thumb_url=renditions[0].url,
        large_url=renditions[-1].url,
        renditions=renditions,
        privacy="private",
        width=file.width,
        height=file.height,
        taken_at=file.taken_at,
        added_at=file.modified_at,
        location=file.location,
        link=file.link,
    )


def create_album(info: ServiceInfo, account: RemoteAccount, summary: DirectorySummary) -> Album:
    cover = summary.newest_file
    return Album(
        remote_id=summary.directory.remote_id,
        title=summary.directory.name or info.name,
        owner_remote_id=account.remote_user_id,
        owner_name=account.display_name,
        count=summary.directory.file_count,
        cover_url=create_photo(info, account, cover).thumb_url if cover else None,
        link=summary.directory.link,
        privacy="private",
    )


def apply_metadata(file: RemoteFile, metadata: ImageMetadata) -> RemoteFile:
    """The file's own values outrank the service's, which fill in where it has none."""
    return replace(
        file,
        width=metadata.width,
        height=metadata.height,
        taken_at=metadata.taken_at or file.taken_at,
        location=parse_coordinates(metadata.lat, metadata.lon) or file.location,
    )


def create_camera(metadata: ImageMetadata) -> Camera:
    return Camera(
        model=_format_model(metadata.make, metadata.model),
        lens=metadata.lens,
        aperture=_format_number("f/{}", metadata.f_number),
        shutter=_format_shutter(metadata.exposure_seconds),
        iso=_format_number("{}", metadata.iso),
        focal_length=_format_number("{} mm", metadata.focal_length_mm),
    )


def create_exif(file: RemoteFile, camera: Camera, comment: str | None = None) -> dict[str, str]:
    values = {
        "File name": file.name,
        "Camera": camera.model,
        "Lens": camera.lens,
        "Aperture": camera.aperture,
        "Exposure": camera.shutter,
        "ISO": camera.iso,
        "Focal length": camera.focal_length,
        "Comment": comment,
    }
    return {label: value for label, value in values.items() if value}


def _format_model(make: str | None, model: str | None) -> str | None:
    """Some makers repeat their name in the model, as in `Canon` and `Canon EOS R5`."""
    if make is None or model is None:
        return model or make
    return model if model.lower().startswith(make.split()[0].lower()) else f"{make} {model}"


def _format_shutter(seconds: float | None) -> str | None:
    if seconds is not None and 0 < seconds < 0.3:
        return f"1/{round(1 / seconds)} s"
    return _format_number("{} s", seconds)


def _format_number(template: str, value: float | None) -> str | None:
    return None if value is None else template.format(f"{round(value, 1):g}")
