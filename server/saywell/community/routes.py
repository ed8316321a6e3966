import uuid
from typing import Any

from flask import Response

from saywell.api import AuthenticatedBlueprint
from saywell.auth.session import get_current_user_id
from saywell.community import blocks, feed, schemas, shares
from saywell.community.models import Block, PublicTake
from saywell.database import db
from saywell.extensions import limiter
from saywell.takes.playback import build_audio_response
from saywell.takes.schemas import AUDIO_CONTENT

blueprint = AuthenticatedBlueprint("community", __name__)

PUBLICATIONS_PER_HOUR = 30
BLOCKS_PER_HOUR = 60
AUDIO_RESPONSES = {
    200: {"description": "The whole file", "content": AUDIO_CONTENT},
    206: {"description": "The requested byte range", "content": AUDIO_CONTENT},
}


@blueprint.route("/public-takes", methods=["POST"])
@limiter.limit(f"{PUBLICATIONS_PER_HOUR}/hour")
@blueprint.arguments(schemas.NewShareSchema)
@blueprint.response(200, schemas.ShareSchema)
def publish_take(new_share: dict[str, Any]) -> PublicTake:
    """Publish an uploaded take under a random handle. Repeating it changes nothing."""
    share = shares.publish_take(get_current_user_id(), new_share["take_id"])
    db.session.commit()
    return share


@blueprint.route("/public-takes")
@blueprint.response(200, schemas.ShareListSchema)
def list_shares() -> dict[str, object]:
    """List the caller's own shares, newest first."""
    return {"shares": shares.list_shares(get_current_user_id())}


@blueprint.route("/public-takes", methods=["DELETE"])
@blueprint.response(204)
def unshare_all_takes() -> None:
    """Unshare all of the caller's takes."""
    shares.unshare_all_takes(get_current_user_id())
    db.session.commit()


@blueprint.route("/public-takes/<uuid:publicTakeId>", methods=["DELETE"])
@blueprint.response(204)
def unshare_take(public_take_id: uuid.UUID) -> None:
    """Unshare one of the caller's takes. An unknown id is no error."""
    shares.unshare_take(get_current_user_id(), public_take_id)
    db.session.commit()


@blueprint.route("/public-takes/<uuid:publicTakeId>/audio")
@blueprint.doc(responses=AUDIO_RESPONSES)
def get_public_audio(public_take_id: uuid.UUID) -> Response:
    """Stream a live take's audio. Supports Range."""
    return build_audio_response(feed.find_audible_take(public_take_id))


@blueprint.route("/feed")
@blueprint.arguments(schemas.FeedQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.FeedPageSchema)
def get_feed_page(prompt_id: str, cursor: str | None, limit: int) -> feed.FeedPage:
    """List the live takes on a prompt, newest first."""
    return feed.read_feed_page(get_current_user_id(), prompt_id, cursor, limit)


@blueprint.route("/blocks", methods=["POST"])
@limiter.limit(f"{BLOCKS_PER_HOUR}/hour")
@blueprint.arguments(schemas.NewBlockSchema, as_kwargs=True)
@blueprint.response(200, schemas.BlockSchema)
def block_author(public_take_id: uuid.UUID) -> Block:
    """Hide every take by the author of a public take from the caller's feed."""
    block = blocks.block_author(get_current_user_id(), public_take_id)
    db.session.commit()
    return block


@blueprint.route("/blocks")
@blueprint.response(200, schemas.BlockListSchema)
def list_blocks() -> dict[str, object]:
    """List the caller's blocks, newest first."""
    return {"blocks": blocks.list_blocks(get_current_user_id())}


@blueprint.route("/blocks/<uuid:blockId>", methods=["DELETE"])
@blueprint.response(204)
def delete_block(block_id: uuid.UUID) -> None:
    """Undo a block. An unknown id is no error."""
    blocks.delete_block(get_current_user_id(), block_id)
    db.session.commit()
