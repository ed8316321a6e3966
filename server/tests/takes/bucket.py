"""An S3 bucket, served by moto from this process so that its objects survive an outage."""

import threading
import uuid
from contextlib import contextmanager

import boto3
from moto.server import create_backend_app
from werkzeug import Request, Response
from werkzeug.serving import make_server

HOST = "127.0.0.1"
CREDENTIALS = {"aws_access_key_id": "test", "aws_secret_access_key": "test"}
REGION = "us-east-1"


class Bucket:
    def __init__(self):
        self.name = f"saywell-{uuid.uuid4().hex}"
        self._port = 0  # The first start picks a free port; later ones reuse it.
        self._moto_app = create_backend_app("s3")
        self._moto_lock = threading.Lock()
        self._server = None
        self._held_method = None
        self._response_held = threading.Event()
        self._responses_released = threading.Event()
        self.start()
        self.url = f"http://{HOST}:{self._port}"
        self.client = boto3.client("s3", REGION, endpoint_url=self.url, **CREDENTIALS)
        self.client.create_bucket(Bucket=self.name)
        self.environment = {
            "S3_BUCKET": self.name,
            "S3_ENDPOINT_URL": self.url,
            "AWS_DEFAULT_REGION": REGION,
            "AWS_EC2_METADATA_DISABLED": "true",
            **{name.upper(): value for name, value in CREDENTIALS.items()},
        }

    def start(self):
        if self._server is None:
            app = Request.application(self._handle_request)
            self._server = make_server(HOST, self._port, app, threaded=True)
            self._port = self._server.port
            threading.Thread(target=self._server.serve_forever, args=(0.05,), daemon=True).start()

    def stop(self):
        if self._server is not None:
            self._server.shutdown()
            self._server.server_close()
            self._server = None

    def list_keys(self):
        pages = self.client.get_paginator("list_objects_v2").paginate(Bucket=self.name)
        return {entry["Key"] for page in pages for entry in page.get("Contents", [])}

    @contextmanager
    def hold_responses(self, method):
        """Apply requests of `method` but delay their responses. The first one sets the event."""
        self._response_held.clear()
        self._responses_released.clear()
        self._held_method = method
        try:
            yield self._response_held
        finally:
            self._held_method = None
            self._responses_released.set()

    def _handle_request(self, request):
        with self._moto_lock:
            response = Response.from_app(self._moto_app, request.environ, buffered=True)
        if request.method == self._held_method:
            self._response_held.set()
            self._responses_released.wait()
        return response
