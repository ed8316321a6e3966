"""The Celery entry: `celery --app saywell.worker worker`, and likewise `beat`."""

from saywell.production import create_production_app

celery = create_production_app().extensions["celery"]
