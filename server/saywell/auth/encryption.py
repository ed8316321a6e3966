"""Encrypts the provider tokens that the database stores."""

import base64
import hashlib

from cryptography.fernet import Fernet

from saywell.config import get_settings


def encrypt_token(token: str) -> bytes:
    return _create_cipher().encrypt(token.encode())


def decrypt_token(encrypted_token: bytes) -> str:
    return _create_cipher().decrypt(encrypted_token).decode()


def _create_cipher() -> Fernet:
    key = hashlib.sha256(get_settings().encryption_key.encode()).digest()
    return Fernet(base64.urlsafe_b64encode(key))
