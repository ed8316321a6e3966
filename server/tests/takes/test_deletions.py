import uuid
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from saywell.database import db, get_utc_now
from saywell.reflections.models import CloudReflection
from saywell.takes.audio_store import AudioStoreError
from saywell.takes.models import AudioDeletion
from saywell.takes.tasks import expire_unpublished_audio, purge_deleted_audio
from saywell.takes.uploads import ABANDONED_UPLOAD_LIFETIME, UNPUBLISHED_AUDIO_LIFETIME
from tests.community.requests import create_listener, list_feed_ids, share_take
from tests.moderation.factories import create_cloud_reflection
from tests.takes.requests import create_paid_client, post_take, put_audio, upload_take


def count_pending_deletions():
    return db.session.scalar(select(func.count()).select_from(AudioDeletion))


def delete_history(client):
    return client.delete("/me/history", headers={"Idempotency-Key": str(uuid.uuid4())})


def travel_past(lifetime):
    return time_machine.travel(get_utc_now() + lifetime + timedelta(minutes=1))


@pytest.fixture
def interrupt_next_upload(audio_store, monkeypatch):
    """Run a callback after the next upload has reached the store, before it is attached."""

    def install_callback(callback):
        def put_and_interrupt(key, audio_file):
            monkeypatch.undo()
            audio_store.put_audio(key, audio_file)
            callback()

        monkeypatch.setattr(audio_store, "put_audio", put_and_interrupt)

    return install_callback


DELETIONS = {
    "take": lambda client, take_id: client.delete(f"/takes/{take_id}"),
    "history": lambda client, _: delete_history(client),
    "account": lambda client, _: client.delete("/me"),
}
each_deletion = pytest.mark.parametrize("send_deletion", DELETIONS.values(), ids=DELETIONS)


@each_deletion
def test_deletion_removes_the_audio(client, audio_store, send_deletion):
    assert send_deletion(client, upload_take(client)).status_code == 204
    assert audio_store.objects == {}


@each_deletion
def test_deletion_removes_the_share_from_the_feed(client, send_deletion):
    send_deletion(client, share_take(client)["takeId"])
    assert list_feed_ids(create_listener()) == []


@each_deletion
def test_upload_that_lands_after_a_deletion_leaves_nothing(
    client, audio_store, interrupt_next_upload, send_deletion
):
    take_id = post_take(client).json["id"]
    interrupt_next_upload(lambda: send_deletion(client, take_id))
    assert put_audio(client, take_id).status_code == 404
    assert audio_store.objects == {}


def test_deleting_one_take_spares_the_others(client):
    deleted_share, kept_share = share_take(client), share_take(client)
    client.delete(f"/takes/{deleted_share['takeId']}")
    assert list_feed_ids(client) == [kept_share["id"]]


def test_deleting_a_take_deletes_its_cloud_reflection(client, user):
    client.delete(f"/takes/{create_cloud_reflection(user).take_id}")
    assert db.session.scalars(select(CloudReflection)).all() == []


def test_deleting_an_unknown_take_succeeds(client):
    assert client.delete(f"/takes/{uuid.uuid4()}").status_code == 204


def test_deletion_during_a_store_outage_is_finished_by_the_periodic_task(client, audio_store):
    upload_take(client)
    audio_store.is_available = False
    assert delete_history(client).status_code == 204
    audio_store.is_available = True
    purge_deleted_audio()
    assert (audio_store.objects, count_pending_deletions()) == ({}, 0)


def test_delayed_deletion_spares_newer_audio_of_the_same_take(client, audio_store):
    take_id = upload_take(client)
    (old_key,) = audio_store.objects
    audio_store.is_available = False
    client.delete(f"/takes/{take_id}")
    audio_store.is_available = True
    upload_take(client, id=take_id)
    purge_deleted_audio()
    (remaining_key,) = audio_store.objects
    assert remaining_key != old_key


def test_concurrent_uploads_keep_one_object(client, audio_store, interrupt_next_upload):
    take_id = post_take(client).json["id"]
    interrupt_next_upload(lambda: put_audio(client, take_id))
    assert put_audio(client, take_id).status_code == 204
    assert len(audio_store.objects) == 1


def test_purge_spares_an_upload_in_flight(client, audio_store, interrupt_next_upload):
    interrupt_next_upload(purge_deleted_audio)
    upload_take(client)
    assert (len(audio_store.objects), count_pending_deletions()) == (1, 0)


def test_object_of_a_failed_upload_is_purged_later(client, audio_store, interrupt_next_upload):
    def lose_response():
        raise AudioStoreError("read timeout")

    interrupt_next_upload(lose_response)
    put_audio(client, post_take(client).json["id"])
    with travel_past(ABANDONED_UPLOAD_LIFETIME):
        purge_deleted_audio()
    assert audio_store.objects == {}


def test_audio_that_was_never_published_expires(client, audio_store):
    upload_take(client)
    with travel_past(UNPUBLISHED_AUDIO_LIFETIME):
        expire_unpublished_audio()
    assert audio_store.objects == {}


def test_cloud_audio_of_a_free_user_expires(client, audio_store):
    upload_take(client, purpose="cloud")
    with travel_past(UNPUBLISHED_AUDIO_LIFETIME):
        expire_unpublished_audio()
    assert audio_store.objects == {}


def test_published_and_cloud_audio_never_expires(client, audio_store):
    share_take(client)
    upload_take(create_paid_client(), purpose="cloud")
    with travel_past(UNPUBLISHED_AUDIO_LIFETIME):
        expire_unpublished_audio()
    assert len(audio_store.objects) == 2
