"""What the app asked for, validated and stored with the upload's row."""

from datetime import datetime
from typing import Literal

from pydantic import BaseModel, ConfigDict

from lightstack.connectors.records import Coordinates, Privacy

LocationMode = Literal["exif", "manual", "none"]


class Submission(BaseModel):
    """Ids are the service's own. `location` is set on the photo; `removes_location` clears it."""

    model_config = ConfigDict(frozen=True)

    batch_id: str
    file_name: str
    mime_type: str
    title: str
    caption: str
    tags: list[str]
    privacy: Privacy
    album_ids: list[str]
    new_album_titles: list[str]
    group_ids: list[str]
    destination_id: str | None
    new_destination_title: str | None
    location: Coordinates | None
    removes_location: bool
    taken_at: datetime | None
    is_taken_at_in_file: bool
    embedded_keywords: list[str]
