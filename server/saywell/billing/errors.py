"""The refusals of POST /entitlements/verify."""

from saywell.errors import ApiError

STATUS_AND_MESSAGE_BY_CODE = {
    "purchase_invalid": (422, "The store doesn’t recognise that purchase."),
    "purchase_foreign": (403, "That purchase belongs to another Saywell account."),
    "receipt_replayed": (409, "Those tokens were already added to an earlier account."),
    "purchase_pending": (
        409,
        "Your purchase is waiting for approval. We’ll add it once it clears.",
    ),
    "purchase_refunded": (409, "That purchase was refunded."),
    "purchase_expired": (409, "That plan has ended."),
    "store_unavailable": (503, "We couldn’t reach the store. Your purchase is safe; we’ll retry."),
}


class PurchaseRefusedError(ApiError):
    def __init__(self, code: str) -> None:
        status, message = STATUS_AND_MESSAGE_BY_CODE[code]
        super().__init__(status, code, message)
