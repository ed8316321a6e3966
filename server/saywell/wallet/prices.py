"""Every token amount in the product. The app's copy is generated from these tables."""

from enum import StrEnum

from saywell.accounts.models import Tier


class Item(StrEnum):
    DEVICE_REFLECTION = "device_reflection"
    CLOUD_REFLECTION = "cloud_reflection"
    REWRITE = "rewrite"


COSTS = {Item.DEVICE_REFLECTION: 10, Item.CLOUD_REFLECTION: 30, Item.REWRITE: 20}

MONTHLY_GRANTS = {
    Tier.FREE: 150,
    Tier.PRO_MONTHLY: 1200,
    Tier.PRO_ANNUAL: 1200,
    Tier.LIFETIME: 1500,
}

# Store product id -> tokens.
PACKS = {"pack_600": 600, "pack_1800": 1800, "pack_4500": 4500}
