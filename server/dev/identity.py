"""A sign-in provider that accepts test logins: any identity token "test-login:<name>"."""

from saywell.auth.identity import InvalidIdentityError

TEST_LOGIN_PREFIX = "test-login:"


class FakeIdentityProvider:
    def __init__(self) -> None:
        self.revoked_tokens: list[str] = []

    def verify_token(self, identity_token: str, nonce: str | None) -> str:
        if not identity_token.startswith(TEST_LOGIN_PREFIX):
            raise InvalidIdentityError(f"identity_token lacks the prefix {TEST_LOGIN_PREFIX!r}")
        return identity_token

    def exchange_code(self, authorization_code: str) -> str:
        return f"refresh-token-for-{authorization_code}"

    def revoke_token(self, refresh_token: str) -> None:
        self.revoked_tokens.append(refresh_token)
