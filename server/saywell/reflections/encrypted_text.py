from sqlalchemy import Dialect, LargeBinary, TypeDecorator

from saywell.auth.encryption import decrypt_token, encrypt_token


class EncryptedText(TypeDecorator[str]):
    """A text column that the database holds as ciphertext under ENCRYPTION_KEY."""

    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: str | None, dialect: Dialect) -> bytes | None:
        return None if value is None else encrypt_token(value)

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> str | None:
        return None if value is None else decrypt_token(value)
