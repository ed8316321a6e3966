import time

import jwt

from tests.keys import PROVIDER_KEY

KEY_ID = "key-1"


def sign_token(claims, key=PROVIDER_KEY, key_id=KEY_ID):
    """Sign an identity token that is valid now unless `claims` says otherwise."""
    now = int(time.time())
    payload = {"sub": "subject-1", "iat": now, "exp": now + 600} | claims
    return jwt.encode(payload, jwt.Key.load(key, "RS256"), "RS256", headers={"kid": key_id})
