"""Creates, hashes and checks one-time sign-in codes."""

import asyncio
import secrets
from concurrent.futures import ThreadPoolExecutor

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

CODE_LENGTH = 6

# Of OWASP's equally strong Argon2id configurations, the one with the least memory.
_hasher = PasswordHasher(time_cost=5, memory_cost=7 * 1024, parallelism=1)
# A hash takes 7 MiB. Two dedicated threads bound the memory that a burst of sign-ins can use.
_hash_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="argon2")


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


async def hash_code(code: str) -> str:
    return await asyncio.wrap_future(_hash_executor.submit(_hasher.hash, code))


async def is_code_correct(code: str, code_hash: str) -> bool:
    try:
        return await asyncio.wrap_future(_hash_executor.submit(_hasher.verify, code_hash, code))
    except VerifyMismatchError:
        return False
