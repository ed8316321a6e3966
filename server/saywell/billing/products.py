"""The six products. Both stores list them under these ids."""

from enum import StrEnum

from saywell.accounts.models import Tier


class ProductId(StrEnum):
    MONTHLY = "monthly"
    ANNUAL = "annual"
    LIFETIME = "lifetime"
    PACK_600 = "pack_600"
    PACK_1800 = "pack_1800"
    PACK_4500 = "pack_4500"


class ProductKind(StrEnum):
    SUBSCRIPTION = "sub"
    LIFETIME = "lifetime"
    PACK = "pack"


# In order of precedence, for a user who holds several plans.
TIER_BY_PLAN = {
    ProductId.LIFETIME: Tier.LIFETIME,
    ProductId.ANNUAL: Tier.PRO_ANNUAL,
    ProductId.MONTHLY: Tier.PRO_MONTHLY,
}


def get_product_kind(product_id: ProductId) -> ProductKind:
    if product_id is ProductId.LIFETIME:
        return ProductKind.LIFETIME
    return ProductKind.SUBSCRIPTION if product_id in TIER_BY_PLAN else ProductKind.PACK
