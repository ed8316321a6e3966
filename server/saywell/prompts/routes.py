import datetime
from dataclasses import asdict

from saywell.api import AuthenticatedBlueprint
from saywell.prompts.pool import get_prompt_for_date
from saywell.prompts.schemas import DailyPromptQuerySchema, DailyPromptSchema

blueprint = AuthenticatedBlueprint("prompts", __name__)


@blueprint.route("/prompts/today")
@blueprint.arguments(DailyPromptQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, DailyPromptSchema)
def get_daily_prompt(date: datetime.date) -> dict[str, object]:
    """Read the prompt of a calendar date, which is the same worldwide."""
    return {**asdict(get_prompt_for_date(date)), "date": date}
