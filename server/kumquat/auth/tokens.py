"""Session tokens. A token only names a session; that row decides expiry and revocation."""

from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from kumquat.errors import UnauthorizedError

ALGORITHM = "HS256"


def encode_token(auth_session_id: UUID, secret: SecretStr) -> str:
    return jwt.encode({"jti": str(auth_session_id)}, _load_key(secret), ALGORITHM)


def decode_token(token: str, secret: SecretStr) -> UUID:
    """Return the id of the session that `token` names."""
    try:
        claims = jwt.decode(token, _load_key(secret), [ALGORITHM], {"require": ["jti"]})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return UUID(claims["jti"])


@cache
def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)
