"""What a listener can see and hear."""

import uuid
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any

from sqlalchemy import DateTime, Integer, Text, Uuid, bindparam, exists, select, tuple_

from saywell.community.cursor import FeedPosition, decode_cursor, encode_cursor
from saywell.community.models import IS_IN_FEED, Block, PublicTake, Report
from saywell.database import db, fetch_rows
from saywell.takes.models import Take

FIRST_POSITION = FeedPosition(datetime.max.replace(tzinfo=UTC), uuid.UUID(int=0))

# One backward range scan of ix_public_takes_feed, however deep the page is. The subquery around
# prompt_id and the literal LIMIT make the estimated cost independent of the parameters, so that
# PostgreSQL reuses its cached plan instead of planning each request for a popular prompt anew.
FEED_PAGE_QUERY = (
    select(
        PublicTake.id,
        PublicTake.anon_handle,
        PublicTake.duration_sec,
        PublicTake.waveform_peaks,
        PublicTake.published_at,
        (PublicTake.user_id == bindparam("listener_id")).label("is_own"),
    )
    .where(
        IS_IN_FEED,
        PublicTake.prompt_id == select(bindparam("prompt_id", type_=Text())).scalar_subquery(),
        tuple_(PublicTake.published_at, PublicTake.id)
        < tuple_(
            bindparam("published_at", type_=DateTime(timezone=True)),
            bindparam("public_take_id", type_=Uuid()),
        ),
        ~exists().where(
            Report.public_take_id == PublicTake.id, Report.reporter_id == bindparam("listener_id")
        ),
        ~exists().where(
            Block.author_id == PublicTake.user_id, Block.blocker_id == bindparam("listener_id")
        ),
    )
    .order_by(PublicTake.published_at.desc(), PublicTake.id.desc())
    .limit(bindparam("row_count", type_=Integer(), literal_execute=True))
)


@dataclass(frozen=True)
class FeedPage:
    items: list[Any]
    next_cursor: str | None


def read_feed_page(
    listener_id: uuid.UUID, prompt_id: str, cursor: str | None, limit: int
) -> FeedPage:
    """Return the newest takes after `cursor`, without those the listener reported or blocked."""
    position = decode_cursor(cursor, prompt_id) if cursor else FIRST_POSITION
    parameters = {
        "listener_id": listener_id,
        "prompt_id": prompt_id,
        "row_count": limit + 1,
        **position._asdict(),
    }
    rows = [row._asdict() for row in fetch_rows(FEED_PAGE_QUERY, **parameters)]
    if len(rows) <= limit:
        return FeedPage(rows, None)
    last_row = rows[limit - 1]
    last_position = FeedPosition(last_row["published_at"], last_row["id"])
    return FeedPage(rows[:limit], encode_cursor(last_position, prompt_id))


def find_audible_take(public_take_id: uuid.UUID) -> Take | None:
    return db.session.scalar(
        select(Take).join(PublicTake).where(PublicTake.id == public_take_id, IS_IN_FEED)
    )
