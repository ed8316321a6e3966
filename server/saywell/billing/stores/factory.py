import jwt

from saywell.billing.stores.app_store import AppStoreVerifier
from saywell.billing.stores.google_play import GooglePlayVerifier, create_authorized_session
from saywell.billing.stores.interface import Store, StoreVerifier
from saywell.config import ProductionSettings


def create_store_verifiers(settings: ProductionSettings) -> dict[Store, StoreVerifier]:
    """Return a verifier for each store that has credentials. Exit on incomplete ones."""
    verifiers: dict[Store, StoreVerifier] = {}
    issuer_id, key_id = settings.app_store_issuer_id, settings.app_store_key_id
    private_key = settings.app_store_private_key
    if issuer_id and key_id and private_key:
        verifiers[Store.APP_STORE] = AppStoreVerifier(
            settings.apple_bundle_id, issuer_id, key_id, jwt.Key.load(private_key, "ES256")
        )
    elif issuer_id or key_id or private_key:
        raise SystemExit(
            "Set all of APP_STORE_ISSUER_ID, APP_STORE_KEY_ID and APP_STORE_PRIVATE_KEY."
        )
    package_name = settings.google_play_package_name
    service_account = settings.google_play_service_account
    if package_name and service_account:
        verifiers[Store.GOOGLE_PLAY] = GooglePlayVerifier(
            package_name, create_authorized_session(service_account)
        )
    elif package_name or service_account:
        raise SystemExit("Set both GOOGLE_PLAY_PACKAGE_NAME and GOOGLE_PLAY_SERVICE_ACCOUNT.")
    return verifiers
