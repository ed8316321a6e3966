"""Blocking a voice. The caller commits."""

import uuid
from collections.abc import Sequence

from sqlalchemy import delete, select

from saywell.community.models import Block
from saywell.community.shares import lock_foreign_share
from saywell.database import db


def block_author(blocker_id: uuid.UUID, public_take_id: uuid.UUID) -> Block:
    share = lock_foreign_share(blocker_id, public_take_id)
    block = db.session.scalar(
        select(Block).where(Block.blocker_id == blocker_id, Block.public_take_id == share.id)
    )
    if block is None:
        block = Block(
            blocker_id=blocker_id,
            author_id=share.user_id,
            public_take_id=share.id,
            anon_handle=share.anon_handle,
        )
        db.session.add(block)
    return block


def list_blocks(blocker_id: uuid.UUID) -> Sequence[Block]:
    return db.session.scalars(
        select(Block).where(Block.blocker_id == blocker_id).order_by(Block.created_at.desc())
    ).all()


def delete_block(blocker_id: uuid.UUID, block_id: uuid.UUID) -> None:
    db.session.execute(delete(Block).where(Block.id == block_id, Block.blocker_id == blocker_id))
