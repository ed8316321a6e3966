"""The application under test: the dev adapters, except for the real S3 adapter."""

import os
from dataclasses import replace

from dev.app import create_dev_adapters, load_dev_settings
from saywell.app import create_app
from saywell.takes.s3_audio_store import S3AudioStore
from saywell.takes.tasks import purge_deleted_audio

PURGE_INTERVAL_SEC = 1

audio_store = S3AudioStore(os.environ["S3_BUCKET"], os.environ["S3_ENDPOINT_URL"])
app = create_app(load_dev_settings(), replace(create_dev_adapters(), audio_store=audio_store))
app.extensions["mail"].suppress = True

celery = app.extensions["celery"]
celery.conf.beat_schedule[purge_deleted_audio.name]["schedule"] = PURGE_INTERVAL_SEC
