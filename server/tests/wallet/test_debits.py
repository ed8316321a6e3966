import uuid

import pytest

from saywell.accounts.models import Tier
from saywell.database import db
from saywell.errors import PaidTierRequiredError
from saywell.wallet import service
from tests.clients import create_client
from tests.factories import create_user

REF_ID = uuid.uuid4()


def post_debit(client, item="device_reflection", ref_id=REF_ID):
    return client.post("/wallet/debits", json={"item": item, "refId": str(ref_id)})


def charge_cloud(user, ref_id=REF_ID):
    service.charge_cloud_reflection(user.id, ref_id)
    db.session.commit()


@pytest.mark.parametrize(("item", "expected"), [("device_reflection", 140), ("rewrite", 130)])
def test_debit_is_priced_by_the_server(client, item, expected):
    assert post_debit(client, item).json["balance"] == expected


def test_repeated_debit_changes_nothing(client):
    first = post_debit(client).json
    assert post_debit(client).json == first


def test_debit_lists_its_ref_id_as_applied(client):
    assert post_debit(client).json["appliedRefIds"] == [str(REF_ID)]


def test_applied_ref_ids_keep_only_the_most_recent(client):
    ref_ids = [str(uuid.uuid4()) for _ in range(service.MAX_APPLIED_REF_IDS + 1)]
    for ref_id in ref_ids:
        response = post_debit(client, ref_id=ref_id)
    assert response.json["appliedRefIds"] == ref_ids[1:]


def test_debit_above_the_balance_is_waived(app):
    wallet = post_debit(create_client(create_user(balance=5))).json
    assert (wallet["balance"], wallet["appliedRefIds"]) == (5, [str(REF_ID)])


def test_waived_debit_stays_waived_after_a_purchase(app):
    user = create_user(balance=5)
    post_debit(create_client(user))
    service.credit_pack(user.id, "pack_600", "transaction")
    db.session.commit()
    assert post_debit(create_client(user)).json["balance"] == 605


def test_ref_id_is_scoped_to_its_user(client):
    post_debit(client)
    assert post_debit(create_client(create_user())).json["balance"] == 140


def test_ref_id_cannot_pay_for_a_second_item(client):
    post_debit(client)
    assert post_debit(client, "rewrite").json["error"]["code"] == "charge_final"


def test_cloud_reflection_cannot_be_debited_directly(client):
    assert list(post_debit(client, "cloud_reflection").json["error"]["fields"]) == ["item"]


def test_repeated_cloud_charge_costs_30_once(app):
    user = create_user(Tier.LIFETIME, balance=100)
    charge_cloud(user)
    charge_cloud(user)
    assert service.read_wallet(user.id).balance == 70


def test_device_debit_after_a_cloud_charge_nets_10(app):
    user = create_user(Tier.LIFETIME, balance=100)
    charge_cloud(user)
    assert post_debit(create_client(user)).json["balance"] == 90


def test_cloud_charge_after_a_device_debit_is_refused(app):
    user = create_user(Tier.LIFETIME)
    post_debit(create_client(user))
    with pytest.raises(service.ChargeFinalError):
        charge_cloud(user)


def test_cloud_charge_needs_a_paid_tier(user):
    with pytest.raises(PaidTierRequiredError):
        charge_cloud(user)


def test_cloud_charge_above_the_balance_is_refused(app):
    with pytest.raises(service.InsufficientTokensError):
        charge_cloud(create_user(Tier.LIFETIME, balance=29))
