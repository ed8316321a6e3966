"""The console's error pages."""

from flask import Response, render_template

from saywell.moderation.sign_in_limits import FAILURE_WINDOW_MINUTES

DEFAULT_HEADING_AND_SENTENCE = ("That didn’t work.", "Go back and try again.")
HEADING_AND_SENTENCE_BY_STATUS = {
    400: ("That page had expired.", "Nothing changed. Go back and try again."),
    404: ("There’s nothing here.", "The address may be mistyped, or the take may be gone."),
    429: ("Too many attempts.", f"Wait {FAILURE_WINDOW_MINUTES} minutes, then sign in again."),
    503: ("The console is unavailable.", "It can’t reach its data. Try again in a moment."),
}


def replace_json_error(response: Response) -> None:
    """Give an error from the API's handlers an HTML body, keeping its status and headers.

    A blueprint's own error handlers would miss URLs and methods that match no route.
    """
    if response.status_code >= 400 and response.is_json:
        heading, sentence = HEADING_AND_SENTENCE_BY_STATUS.get(
            response.status_code, DEFAULT_HEADING_AND_SENTENCE
        )
        response.set_data(render_template("console/error.html", heading=heading, sentence=sentence))
        response.mimetype = "text/html"
