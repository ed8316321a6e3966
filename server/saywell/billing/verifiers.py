from saywell.adapters import get_adapters
from saywell.billing.stores.interface import Store, StoreUnavailableError, StoreVerifier


def get_store_verifier(store: Store) -> StoreVerifier:
    verifier = get_adapters().store_verifiers.get(store)
    if verifier is None:
        raise StoreUnavailableError(f"store={store} has no credentials in the settings")
    return verifier
