"""Acceptable requests, then the same requests with one part made malformed."""

import json
import uuid
from dataclasses import replace
from urllib.parse import quote

import pytest
from schemathesis.core.failures import FailureGroup

from saywell.app import MAX_BODY_BYTES
from saywell.takes.uploads import MAX_AUDIO_SIZE_BYTES
from tests.contract.examples import send_example
from tests.contract.openapi import FINITE_LABELS, OPERATIONS, STREAM_LABEL, assert_conforms

UPLOAD_LABEL = "PUT /takes/{takeId}/audio"
JSON_LABELS = [label for label in FINITE_LABELS if OPERATIONS[label].body and label != UPLOAD_LABEL]
PARAMETER_LABELS = [label for label in FINITE_LABELS if [*OPERATIONS[label].iter_parameters()]]

PLACEHOLDER = "<replaced>"
# As JSON source, since some of these have no Python value that `json.dumps` would write.
MALFORMED_JSON_VALUES = [
    *(r'"\u0000"', r'"a\ud800"', '""', f'"{"x" * 20_000}"', "null", "true", "[]", '{"a": {}}'),
    *("-1", "0.5", str(2**31), str(2**63), "9" * 400, "1e999", "NaN"),
    "[" * 500 + "]" * 500,
]
MALFORMED_PARAMETERS = [
    *("\x00", "", "-1", "1e999", "9" * 19, "9" * 5000, "x" * 5000, "मतलब", "1\n", "0000-00-00"),
    *("9999-12-31", "bytes=99999999999999999999-", "bytes=5-1", "bytes=0-1,4-5", "bytes=-0"),
]
MALFORMED_BODIES = {
    "empty": b"",
    "truncated": b'{"a": ',
    "not UTF-8": b'{"a": "\xff"}',
    "NUL": b"\x00" * 16,
    "array": b"[]",
    "null": b"null",
    "deep nesting": b"[" * 30_000 + b"]" * 30_000,
    "huge integer": b'{"a": ' + b"9" * 10_000 + b"}",
}


def list_mutations(value):
    """Yield copies of `value` with one node replaced. The first item stands for its list."""
    yield PLACEHOLDER
    if isinstance(value, dict):
        for key, child in value.items():
            yield from (value | {key: mutation} for mutation in list_mutations(child))
    elif isinstance(value, list):
        yield from ([mutation, *value[1:]] for mutation in list_mutations(value[0]))


def send_body(client, label, example, body):
    return send_example(client, label, example, data=body, content_type="application/json")


@pytest.mark.parametrize("label", FINITE_LABELS)
def test_acceptable_request_gets_its_documented_success(client, example, label):
    response = send_example(client, label, example)

    assert response.status_code < 300
    assert_conforms(label, response)


def test_stream_event_matches_the_wallet_schema(client):
    with client.get(STREAM_LABEL.split()[1]) as stream:
        event = next(stream.iter_encoded()).decode()
    wallet = client.get("/wallet")

    assert json.loads(event.partition("data:")[2].splitlines()[0]) == wallet.json
    assert_conforms("GET /wallet", wallet)


def test_response_outside_the_schema_is_detected(client):
    with pytest.raises(FailureGroup):
        assert_conforms("GET /wallet", client.get("/me"))


@pytest.mark.parametrize("label", JSON_LABELS)
def test_malformed_field_gets_a_documented_response(client, example, label):
    for value in MALFORMED_JSON_VALUES:
        for mutation in list_mutations(example.json):
            body = json.dumps(mutation).replace(json.dumps(PLACEHOLDER), value)
            # A new idempotency key makes the server handle the request instead of replaying it.
            if idempotency_key := example.json.get("refId") or example.json.get("id"):
                body = body.replace(idempotency_key, str(uuid.uuid4()))
            assert_conforms(label, send_body(client, label, example, body))


@pytest.mark.parametrize("label", PARAMETER_LABELS)
def test_malformed_parameter_gets_a_documented_response(client, example, label):
    for value in MALFORMED_PARAMETERS:
        header_value = quote(value, safe="=,\x00")
        variants = [
            *(
                replace(example, query=example.query | {parameter.name: value})
                for parameter in OPERATIONS[label].query
            ),
            *(replace(example, headers={name: header_value}) for name in example.headers),
            *([replace(example, path_id=quote(value))] if example.path_id and value else []),
        ]
        for variant in variants:
            assert_conforms(label, send_example(client, label, variant))


@pytest.mark.parametrize("label", JSON_LABELS)
def test_malformed_body_is_refused(client, example, label):
    for name, body in MALFORMED_BODIES.items():
        response = send_body(client, label, example, body)

        assert response.status_code in (400, 422), name
        assert_conforms(label, response)


@pytest.mark.parametrize("label", JSON_LABELS)
def test_oversized_body_is_refused(client, example, label):
    body = json.dumps(example.json).ljust(MAX_BODY_BYTES + 1)

    response = send_body(client, label, example, body)

    assert response.status_code == 413
    assert_conforms(label, response)


@pytest.mark.parametrize("label", [UPLOAD_LABEL])
def test_oversized_audio_is_refused(client, example, label):
    example = replace(example, audio=bytes(MAX_AUDIO_SIZE_BYTES + 1))

    assert send_example(client, label, example).status_code == 413


@pytest.mark.parametrize("label", [UPLOAD_LABEL])
def test_audio_truncated_at_any_point_is_refused(client, example, label):
    size = len(example.audio)
    for length in [*range(0, 48, 4), *range(48, size, size // 40), size - 1]:
        truncated = replace(example, audio=example.audio[:length])
        response = send_example(client, label, truncated)

        assert response.status_code == 422, length
        assert_conforms(label, response)


@pytest.mark.parametrize("label", [UPLOAD_LABEL])
def test_audio_with_corrupt_headers_gets_a_documented_response(client, example, label):
    headers_start = example.audio.index(b"moov") - 4
    for offset in range(headers_start, headers_start + 600, 4):
        for word in (b"\x00" * 4, b"\xff" * 4):
            audio = example.audio[:offset] + word + example.audio[offset + 4 :]
            response = send_example(client, label, replace(example, audio=audio))
            assert_conforms(label, response)
