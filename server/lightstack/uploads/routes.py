from collections.abc import Mapping

from flask import Response, request
from flask_smorest import Blueprint

from lightstack.accounts.auth import get_token_account_id, require_account
from lightstack.schemas import AccountQuerySchema
from lightstack.staging import translate_disk_errors
from lightstack.uploads import schemas, tickets
from lightstack.uploads.file_checks import MAX_FILE_SIZE_BYTES, create_too_large_error
from lightstack.uploads.form_conversion import get_upload_capabilities
from lightstack.uploads.intake import accept_upload
from lightstack.uploads.multipart import MultipartParser
from lightstack.uploads.tasks import enqueue_upload

MAX_BODY_SIZE_BYTES = MAX_FILE_SIZE_BYTES + 1024 * 1024
MAX_FORM_PART_COUNT = 32
DISCARD_CHUNK_BYTES = 64 * 1024

blueprint = Blueprint("uploads", __name__)
blueprint.ARGUMENTS_PARSER = MultipartParser()


@blueprint.before_request
def admit_request_body() -> None:
    """Runs before the body is parsed, so that a refused caller never writes to the disk."""
    if request.method != "POST":
        return
    get_upload_capabilities(require_account().service)
    if (request.content_length or 0) > MAX_BODY_SIZE_BYTES:
        raise create_too_large_error()
    request.max_content_length = MAX_BODY_SIZE_BYTES
    request.max_form_parts = MAX_FORM_PART_COUNT


@blueprint.after_request
def discard_unread_body(response: Response) -> Response:
    """Closing a socket with unread data resets it, and the client or proxy loses the refusal.

    A guest's body and an oversized one are not worth receiving for that.
    """
    if get_token_account_id() and 0 < (request.content_length or 0) <= MAX_BODY_SIZE_BYTES:
        while request.input_stream.read(DISCARD_CHUNK_BYTES):
            pass
    return response


@blueprint.post("/uploads")
@translate_disk_errors()
@blueprint.arguments(AccountQuerySchema, location="query")
@blueprint.arguments(schemas.UploadHeadersSchema, location="headers")
@blueprint.arguments(schemas.UploadFormSchema, location="files")
@blueprint.response(200, schemas.UploadTicketSchema)
def create_upload(
    _query: object, headers: Mapping[str, str], form: schemas.UploadForm
) -> tickets.UploadTicket:
    """Accept a photo. The same `Idempotency-Key` returns the same ticket, or restarts it."""
    account = require_account(allow_inactive=True)
    upload = accept_upload(account, headers["ticket"], form)
    if upload.state == "processing":
        enqueue_upload(upload.id)
    return tickets.describe_ticket(account.service, upload)


@blueprint.get("/uploads/<ticket>")
@blueprint.arguments(AccountQuerySchema, location="query")
@blueprint.arguments(schemas.TicketPathSchema, location="path", as_kwargs=True)
@blueprint.response(200, schemas.UploadTicketSchema)
def get_upload(_query: object, ticket: str) -> tickets.UploadTicket:
    """Get the state of an upload."""
    account = require_account(allow_inactive=True)
    return tickets.describe_ticket(account.service, tickets.load_upload(account.id, ticket))


@blueprint.delete("/uploads/<ticket>")
@blueprint.arguments(AccountQuerySchema, location="query")
@blueprint.arguments(schemas.TicketPathSchema, location="path", as_kwargs=True)
@blueprint.response(200, schemas.UploadTicketSchema)
def cancel_upload(_query: object, ticket: str) -> tickets.UploadTicket:
    """Cancel an upload. One that the service has already stored ends as done, with a notice."""
    account = require_account(allow_inactive=True)
    return tickets.describe_ticket(account.service, tickets.cancel_upload(account.id, ticket))
