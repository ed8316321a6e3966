"""Writes the files that the app is generated from. Needs no database and no settings."""

import argparse
import json
from pathlib import Path

from flask import Flask

from saywell.app import register_routes
from saywell.prompts.pool import PROMPTS
from saywell.wallet.prices import COSTS, MONTHLY_GRANTS, PACKS


def export_files(output_directory: Path) -> None:
    documents = {
        "openapi.json": register_routes(Flask("saywell")).spec.to_dict(),
        "prompts.json": [
            {"id": prompt.id, "text": prompt.text, "kind": prompt.kind} for prompt in PROMPTS
        ],
        "prices.json": {"costs": COSTS, "monthlyGrants": MONTHLY_GRANTS, "packs": PACKS},
    }
    output_directory.mkdir(parents=True, exist_ok=True)
    for file_name, document in documents.items():
        text = json.dumps(document, indent=2, ensure_ascii=False)
        (output_directory / file_name).write_text(f"{text}\n", encoding="utf-8")


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--output-directory", type=Path, required=True)
    export_files(parser.parse_args().output_directory)
