"""Purchase verification through the App Store Server API."""

import re
from dataclasses import dataclass, field, replace
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from typing import Any

import jwt
import requests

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

PRODUCTION_URL = "https://api.storekit.apple.com/inApps/v1"
SANDBOX_URL = "https://api.storekit-sandbox.apple.com/inApps/v1"

TRANSACTION_ID_PATTERN = re.compile(r"[0-9]{1,32}")
INVALID_TRANSACTION_ID_CODE = 4000006
TRANSACTION_NOT_FOUND_CODE = 4040010
API_TOKEN_LIFETIME = timedelta(minutes=5)

GRACE_PERIOD_STATUS = 4
STATE_BY_SUBSCRIPTION_STATUS = {
    1: PurchaseState.ACTIVE,
    2: PurchaseState.EXPIRED,
    3: PurchaseState.EXPIRED,  # Billing retry without a grace period.
    GRACE_PERIOD_STATUS: PurchaseState.ACTIVE,
    5: PurchaseState.REFUNDED,
}


@dataclass(frozen=True)
class AppStoreVerifier:
    bundle_id: str
    issuer_id: str
    key_id: str
    private_key: jwt.Key = field(repr=False)

    def fetch_purchase(self, product_id: ProductId, receipt: str) -> StorePurchase:
        if not TRANSACTION_ID_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError("receipt is not an App Store transaction id")
        try:
            base_url, body = self._find_transaction(receipt)
            purchase = self._parse_transaction(body["signedTransactionInfo"])
            if get_product_kind(purchase.product_id) is ProductKind.SUBSCRIPTION:
                return self._fetch_subscription(base_url, purchase.purchase_key)
            return purchase
        except (requests.RequestException, jwt.PyJWTError, LookupError, TypeError) as error:
            raise StoreUnavailableError(f"App Store call failed: {type(error).__name__}") from None

    def acknowledge_purchase(self, product_id: ProductId, purchase_key: str) -> None:
        """Do nothing: only the app can finish a StoreKit transaction."""

    def list_refunded_purchase_keys(self) -> list[str]:
        """Return no keys: the App Store reports a refund on the transaction itself."""
        return []

    def _find_transaction(self, transaction_id: str) -> tuple[str, dict[str, Any]]:
        """Return the base URL of the environment that has the transaction, and its response."""
        path = f"/transactions/{transaction_id}"
        response = self._send_request(PRODUCTION_URL + path)
        # App Review buys in the sandbox, and production answers 401 until the first release.
        is_unauthorized = response.status_code == HTTPStatus.UNAUTHORIZED
        if is_unauthorized or _get_error_code(response) == TRANSACTION_NOT_FOUND_CODE:
            sandbox_response = self._send_request(SANDBOX_URL + path)
            # After a 401, the sandbox's "not found" does not show that production lacks it.
            if sandbox_response.ok or not is_unauthorized:
                return SANDBOX_URL, _parse_body(sandbox_response)
        return PRODUCTION_URL, _parse_body(response)

    def _fetch_subscription(self, base_url: str, original_id: str) -> StorePurchase:
        body = _parse_body(self._send_request(f"{base_url}/subscriptions/{original_id}"))
        latest_by_original_id = {
            item["originalTransactionId"]: item
            for group in body["data"]
            for item in group["lastTransactions"]
        }
        latest = latest_by_original_id[original_id]
        purchase = self._parse_transaction(latest["signedTransactionInfo"])
        purchase = replace(purchase, state=STATE_BY_SUBSCRIPTION_STATUS[latest["status"]])
        if latest["status"] == GRACE_PERIOD_STATUS:
            renewal = _decode_payload(latest["signedRenewalInfo"])
            return replace(purchase, expires_at=_parse_time(renewal["gracePeriodExpiresDate"]))
        return purchase

    def _parse_transaction(self, signed_transaction: str) -> StorePurchase:
        transaction = _decode_payload(signed_transaction)
        if transaction["bundleId"] != self.bundle_id:
            raise InvalidReceiptError(f"bundleId={transaction['bundleId']!r} is another app's")
        product_id = parse_product_id(transaction["productId"])
        # Renewing or restoring a plan issues a new transactionId under the same original one.
        is_pack = get_product_kind(product_id) is ProductKind.PACK
        is_refunded = transaction.get("revocationDate") is not None
        return StorePurchase(
            purchase_key=transaction["transactionId" if is_pack else "originalTransactionId"],
            product_id=product_id,
            state=PurchaseState.REFUNDED if is_refunded else PurchaseState.ACTIVE,
            account_id=parse_account_id(transaction.get("appAccountToken")),
            expires_at=_parse_time(transaction.get("expiresDate")),
            quantity=transaction.get("quantity", 1),
        )

    def _send_request(self, url: str) -> requests.Response:
        headers = {"Authorization": f"Bearer {self._create_api_token()}"}
        return requests.get(url, headers=headers, timeout=STORE_TIMEOUT_SEC)

    def _create_api_token(self) -> str:
        now = datetime.now(UTC)
        claims = {
            "iss": self.issuer_id,
            "iat": now,
            "exp": now + API_TOKEN_LIFETIME,
            "aud": "appstoreconnect-v1",
            "bid": self.bundle_id,
        }
        return jwt.encode(claims, self.private_key, "ES256", headers={"kid": self.key_id})


def _get_error_code(response: requests.Response) -> int | None:
    if response.status_code not in (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND):
        return None
    error_code: int = response.json()["errorCode"]
    return error_code


def _parse_body(response: requests.Response) -> dict[str, Any]:
    error_code = _get_error_code(response)
    if error_code in (INVALID_TRANSACTION_ID_CODE, TRANSACTION_NOT_FOUND_CODE):
        raise InvalidReceiptError(f"App Store answered errorCode={error_code}")
    if not response.ok:
        raise StoreUnavailableError(
            f"App Store answered status={response.status_code} errorCode={error_code}"
        )
    body: dict[str, Any] = response.json()
    return body


def _decode_payload(signed_payload: str) -> dict[str, Any]:
    # TLS authenticates the payload: it comes from Apple's API, never from a client.
    return jwt.decode(signed_payload, options={"verify_signature": False})


def _parse_time(epoch_ms: int | None) -> datetime | None:
    return None if epoch_ms is None else datetime.fromtimestamp(epoch_ms / 1000, UTC)
