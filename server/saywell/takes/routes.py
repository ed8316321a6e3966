import logging
import uuid
from typing import Any

from flask import Response, request
from werkzeug.exceptions import ServiceUnavailable, UnsupportedMediaType

from saywell.api import AuthenticatedBlueprint
from saywell.auth.session import get_current_user_id
from saywell.database import db
from saywell.errors import handle_http_error
from saywell.extensions import limiter
from saywell.takes import service, uploads
from saywell.takes.audio_store import AUDIO_MIME_TYPE, AudioStoreError
from saywell.takes.models import Take
from saywell.takes.schemas import AUDIO_CONTENT, NewTakeSchema, RemoteTakeSchema

logger = logging.getLogger(__name__)
blueprint = AuthenticatedBlueprint("takes", __name__)

REGISTRATIONS_PER_HOUR = 240
UPLOADS_PER_HOUR = 120


@blueprint.app_errorhandler(AudioStoreError)
def handle_store_outage(error: AudioStoreError) -> Response:
    logger.error("Audio store unavailable: %s", error)
    return handle_http_error(ServiceUnavailable())


@blueprint.route("/takes", methods=["POST"])
@limiter.limit(f"{REGISTRATIONS_PER_HOUR}/hour")
@blueprint.arguments(NewTakeSchema, as_kwargs=True)
@blueprint.response(200, RemoteTakeSchema)
def register_take(**new_take: Any) -> Take:
    """Create a take's row, once per id, before its audio is uploaded."""
    take = service.register_take(get_current_user_id(), **new_take)
    db.session.commit()
    return take


@blueprint.route("/takes/<uuid:takeId>/audio", methods=["PUT"])
@limiter.limit(f"{UPLOADS_PER_HOUR}/hour")
@blueprint.doc(requestBody={"required": True, "content": AUDIO_CONTENT})
@blueprint.response(204)
def upload_audio(take_id: uuid.UUID) -> None:
    """Upload a take's audio: AAC in MP4, 60 to 120 seconds, at most 5 MiB."""
    if request.mimetype != AUDIO_MIME_TYPE:
        raise UnsupportedMediaType
    # Under gunicorn, Werkzeug also refuses a body of exactly max_content_length bytes.
    request.max_content_length = uploads.MAX_AUDIO_SIZE_BYTES + 1
    uploads.upload_audio(get_current_user_id(), take_id, request.stream)


@blueprint.route("/takes/<uuid:takeId>", methods=["DELETE"])
@blueprint.response(204)
def delete_take(take_id: uuid.UUID) -> None:
    """Delete a take with its share, audio and cloud reflection. An unknown id is no error."""
    service.delete_take(get_current_user_id(), take_id)
    db.session.commit()
