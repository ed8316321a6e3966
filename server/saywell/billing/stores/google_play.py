"""Purchase verification through the Google Play Developer API."""

import re
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus
from typing import Any

import requests
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials

from saywell.billing.products import ProductId, ProductKind, get_product_kind
from saywell.billing.stores.interface import (
    STORE_TIMEOUT_SEC,
    InvalidReceiptError,
    PurchaseState,
    StorePurchase,
    StoreUnavailableError,
    parse_account_id,
    parse_product_id,
)

APPLICATIONS_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"

# The token becomes a URL path segment, so it may contain no separator and cannot be "..".
PURCHASE_TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-][A-Za-z0-9._-]*")
INVALID_TOKEN_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)
# Also comes with a 404, but is a configuration error: the app must keep the purchase and retry.
UNKNOWN_PACKAGE_REASON = '"applicationNotFound"'

STATE_BY_PURCHASE_STATE = {
    "PURCHASED": PurchaseState.ACTIVE,
    "PENDING": PurchaseState.PENDING,
    "CANCELLED": PurchaseState.REFUNDED,
}
STATE_BY_SUBSCRIPTION_STATE = {
    "SUBSCRIPTION_STATE_ACTIVE": PurchaseState.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": PurchaseState.ACTIVE,
    # Auto-renewal is off, but the entitlement lasts until expiryTime.
    "SUBSCRIPTION_STATE_CANCELED": PurchaseState.ACTIVE,
    "SUBSCRIPTION_STATE_PENDING": PurchaseState.PENDING,
    "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED": PurchaseState.EXPIRED,
    "SUBSCRIPTION_STATE_ON_HOLD": PurchaseState.EXPIRED,
    "SUBSCRIPTION_STATE_PAUSED": PurchaseState.EXPIRED,
    "SUBSCRIPTION_STATE_EXPIRED": PurchaseState.EXPIRED,
}
ACKNOWLEDGEMENT_PATH_BY_KIND = {
    ProductKind.PACK: "products/{product_id}/tokens/{token}:consume",
    ProductKind.LIFETIME: "products/{product_id}/tokens/{token}:acknowledge",
    ProductKind.SUBSCRIPTION: "subscriptions/{product_id}/tokens/{token}:acknowledge",
}


def create_authorized_session(service_account: Mapping[str, str]) -> requests.Session:
    """Return a session that signs requests with the service account's OAuth access token."""
    credentials = Credentials.from_service_account_info(service_account, scopes=[API_SCOPE])
    return AuthorizedSession(credentials)


@dataclass(frozen=True)
class GooglePlayVerifier:
    package_name: str
    session: requests.Session

    def fetch_purchase(self, product_id: ProductId, receipt: str) -> StorePurchase:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError("receipt is not a Google Play purchase token")
        is_subscription = get_product_kind(product_id) is ProductKind.SUBSCRIPTION
        resource = "subscriptionsv2" if is_subscription else "productsv2"
        parse_purchase = _parse_subscription if is_subscription else _parse_one_time_purchase
        with _translate_errors():
            response = self._send_request("GET", f"{resource}/tokens/{receipt}")
            if UNKNOWN_PACKAGE_REASON in response.text:
                raise StoreUnavailableError(f"Google Play has no package={self.package_name}")
            if response.status_code in INVALID_TOKEN_STATUSES:
                raise InvalidReceiptError(f"Google Play answered status={response.status_code}")
            response.raise_for_status()
            return parse_purchase(receipt, response.json())

    def acknowledge_purchase(self, product_id: ProductId, purchase_key: str) -> None:
        path_template = ACKNOWLEDGEMENT_PATH_BY_KIND[get_product_kind(product_id)]
        path = path_template.format(product_id=product_id, token=purchase_key)
        with _translate_errors():
            self._send_request("POST", path).raise_for_status()

    def list_refunded_purchase_keys(self) -> list[str]:
        purchase_keys: list[str] = []
        query = {"type": "1"}  # The default type omits subscriptions.
        with _translate_errors():
            while True:
                response = self._send_request("GET", "voidedpurchases", query)
                response.raise_for_status()
                page = response.json()
                purchase_keys += [item["purchaseToken"] for item in page.get("voidedPurchases", [])]
                page_token = page.get("tokenPagination", {}).get("nextPageToken")
                if not page_token:
                    return purchase_keys
                query["token"] = page_token

    def _send_request(
        self, method: str, path: str, query: Mapping[str, str] | None = None
    ) -> requests.Response:
        url = f"{APPLICATIONS_URL}/{self.package_name}/purchases/{path}"
        return self.session.request(method, url, params=query, timeout=STORE_TIMEOUT_SEC)


@contextmanager
def _translate_errors() -> Iterator[None]:
    """Raise `StoreUnavailableError` without the cause, whose URL contains the purchase token."""
    try:
        yield
    except requests.HTTPError as error:
        status = getattr(error.response, "status_code", None)
        raise StoreUnavailableError(f"Google Play answered status={status}") from None
    except (
        requests.RequestException,
        GoogleAuthError,
        LookupError,
        TypeError,
        ValueError,
    ) as error:
        raise StoreUnavailableError(f"Google Play call failed: {type(error).__name__}") from None


def _parse_one_time_purchase(token: str, body: dict[str, Any]) -> StorePurchase:
    line_item = body["productLineItem"][0]
    product_id = parse_product_id(line_item["productId"])
    offer = line_item.get("productOfferDetails", {})
    if get_product_kind(product_id) is ProductKind.PACK:
        is_delivered = offer.get("consumptionState") == "CONSUMPTION_STATE_CONSUMED"
    else:
        is_delivered = _is_acknowledged(body)
    return StorePurchase(
        purchase_key=token,
        product_id=product_id,
        state=STATE_BY_PURCHASE_STATE[body["purchaseStateContext"]["purchaseState"]],
        account_id=parse_account_id(body.get("obfuscatedExternalAccountId")),
        quantity=offer.get("quantity", 1),
        needs_acknowledgement=not is_delivered,
    )


def _parse_subscription(token: str, body: dict[str, Any]) -> StorePurchase:
    # A deferred plan change adds a line item that has no expiryTime until it starts.
    line_item = max(body["lineItems"], key=lambda item: item.get("expiryTime", ""))
    expiry_time = line_item.get("expiryTime")
    identifiers = body.get("externalAccountIdentifiers", {})
    return StorePurchase(
        purchase_key=token,
        product_id=parse_product_id(line_item["productId"]),
        state=STATE_BY_SUBSCRIPTION_STATE[body["subscriptionState"]],
        account_id=parse_account_id(identifiers.get("obfuscatedExternalAccountId")),
        expires_at=datetime.fromisoformat(expiry_time) if expiry_time else None,
        needs_acknowledgement=not _is_acknowledged(body),
        replaced_purchase_key=body.get("linkedPurchaseToken"),
    )


def _is_acknowledged(body: dict[str, Any]) -> bool:
    return body.get("acknowledgementState") == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
