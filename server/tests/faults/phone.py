"""An HTTP client that behaves like the app's outbox: it retries temporary failures."""

import json
import time
import uuid
from contextlib import contextmanager

import requests

from tests.takes.audio import AUDIO
from tests.takes.requests import build_take_body

REQUEST_TIMEOUT_SEC = 30
RETRY_TIMEOUT_SEC = 60
RETRY_DELAY_SEC = 0.1
# A 500 is deliberately absent: an outage must be reported as one.
TEMPORARY_STATUSES = {429, 503}


class Phone:
    def __init__(self, api_url):
        self.api_url = api_url
        self._headers = {}
        login = {"provider": "google", "identityToken": f"test-login:{uuid.uuid4()}"}
        session = self.deliver_request("POST", "/auth/session", json=login).json()
        self.user_id = session["profile"]["id"]
        self._headers = {"Authorization": f"Bearer {session['token']}"}

    def send_request(self, method, path, api_url=None, headers=None, **options):
        """Make one attempt."""
        return requests.request(
            method,
            f"{api_url or self.api_url}{path}",
            headers={**self._headers, **(headers or {})},
            timeout=REQUEST_TIMEOUT_SEC,
            **options,
        )

    def deliver_request(self, method, path, **options):
        """Repeat the request until the server acknowledges it."""
        deadline = time.monotonic() + RETRY_TIMEOUT_SEC
        while time.monotonic() < deadline:
            try:
                response = self.send_request(method, path, **options)
                if response.status_code not in TEMPORARY_STATUSES:
                    response.raise_for_status()
                    return response
            except (requests.ConnectionError, requests.exceptions.ChunkedEncodingError):
                pass
            time.sleep(RETRY_DELAY_SEC)
        raise TimeoutError(f"{method} {path} was not acknowledged within {RETRY_TIMEOUT_SEC} s")

    def get_balance(self):
        return self.deliver_request("GET", "/wallet").json()["balance"]

    def list_ledger_deltas(self):
        entries = self.deliver_request("GET", "/wallet/ledger").json()["entries"]
        return [entry["delta"] for entry in reversed(entries)]

    def list_shares(self):
        return self.deliver_request("GET", "/public-takes").json()["shares"]

    def register_take(self):
        return self.deliver_request("POST", "/takes", json=build_take_body()).json()["id"]

    def share_take(self):
        take_id = self.register_take()
        self.deliver_request(**build_upload(take_id))
        new_share = {"takeId": take_id, "acceptedRules": True}
        return self.deliver_request("POST", "/public-takes", json=new_share).json()

    @contextmanager
    def open_stream(self, api_url=None):
        """Yield an iterator over the balances that the wallet stream delivers."""
        with self.deliver_request(
            "GET", "/wallet/stream", api_url=api_url, stream=True
        ) as response:
            yield read_balances(response)


def read_balances(response):
    for line in response.iter_lines(chunk_size=None):
        if line.startswith(b"data:"):
            yield json.loads(line.removeprefix(b"data:"))["balance"]
        elif line.startswith(b":"):
            raise TimeoutError("A heartbeat arrived instead of an event or the end of the stream")


def build_debit():
    body = {"item": "device_reflection", "refId": str(uuid.uuid4())}
    return {"method": "POST", "path": "/wallet/debits", "json": body}


def build_purchase(user_id):
    receipt = f"test-receipt:pack_600:{user_id}:{uuid.uuid4()}:purchased"
    body = {"store": "google_play", "productId": "pack_600", "receipt": receipt}
    return {"method": "POST", "path": "/entitlements/verify", "json": body}


def build_upload(take_id):
    headers = {"Content-Type": "audio/mp4"}
    return {"method": "PUT", "path": f"/takes/{take_id}/audio", "headers": headers, "data": AUDIO}


def build_history_deletion():
    headers = {"Idempotency-Key": str(uuid.uuid4())}
    return {"method": "DELETE", "path": "/me/history", "headers": headers}
