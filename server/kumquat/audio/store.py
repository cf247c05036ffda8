from typing import Protocol

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from kumquat.settings import AudioSettings

DOWNLOAD_URL_LIFETIME_SECONDS = 3600


class AudioStoreError(Exception):
    """The store refused the request or could not be reached."""


class AudioStore(Protocol):
    def upload_recording(self, key: str, data: bytes, content_type: str) -> None:
        """Store `data` under `key`, or raise `AudioStoreError`."""

    def create_download_url(self, key: str) -> str:
        """Return a temporary address of the recording, without any I/O."""


class S3AudioStore:
    def __init__(self, settings: AudioSettings) -> None:
        self._bucket = settings.bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=str(settings.endpoint_url),
            region_name=settings.region,
            aws_access_key_id=settings.access_key_id,
            aws_secret_access_key=settings.secret_access_key.get_secret_value(),
            config=Config(signature_version="s3v4", retries={"mode": "standard"}),
        )

    def upload_recording(self, key: str, data: bytes, content_type: str) -> None:
        try:
            self._client.put_object(
                Bucket=self._bucket, Key=key, Body=data, ContentType=content_type
            )
        except (BotoCoreError, ClientError) as error:
            raise AudioStoreError(str(error)) from error

    def create_download_url(self, key: str) -> str:
        url: str = self._client.generate_presigned_url(
            "get_object", {"Bucket": self._bucket, "Key": key}, DOWNLOAD_URL_LIFETIME_SECONDS
        )
        return url
