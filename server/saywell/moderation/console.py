"""The moderation console: server-rendered pages behind a staff cookie session."""

import uuid
from datetime import UTC, datetime, timedelta
from typing import Any

import fontpkg
from flask import (
    Blueprint,
    Flask,
    Response,
    flash,
    g,
    redirect,
    render_template,
    request,
    send_file,
    session,
    url_for,
)
from flask.typing import ResponseReturnValue
from flask_wtf.csrf import CSRFProtect
from sqlalchemy import Select
from werkzeug.exceptions import BadRequest

from saywell.community.models import ReportReason
from saywell.database import db
from saywell.moderation import queues, service, sign_in_limits, staff
from saywell.moderation.commands import moderators_cli
from saywell.moderation.error_pages import replace_json_error
from saywell.moderation.forms import SignInForm
from saywell.moderation.models import ActionKind
from saywell.prompts.pool import PROMPTS_BY_ID
from saywell.takes.playback import build_audio_response

URL_PREFIX = "/console"
SESSION_LIFETIME = timedelta(hours=12)
FONT_MAX_AGE_SEC = 30 * 24 * 60 * 60
PAGE_SIZE = 20
MAX_PAGE_NUMBER = 100_000
PUBLIC_ENDPOINTS = {"console.sign_in", "console.static", "console.get_font"}
SECURITY_HEADERS = {
    "Content-Security-Policy": "default-src 'self'; form-action 'self'; frame-ancestors 'none'",
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}
REASON_LABELS = {
    ReportReason.ABUSE: "Abuse",
    ReportReason.PERSONAL_INFO: "Personal information",
    ReportReason.SPAM: "Spam",
    ReportReason.OTHER: "Something else",
}
CONFIRMATIONS = {
    ActionKind.HIDE: "is hidden.",
    ActionKind.KEEP: "stays in the feed.",
    ActionKind.RESTORE: "is back in the feed.",
    ActionKind.REMOVE: "was removed.",
}

blueprint = Blueprint(
    "console", __name__, url_prefix=URL_PREFIX, template_folder="templates", static_folder="static"
)
csrf = CSRFProtect()


def init_console(app: Flask) -> None:
    app.config.update(
        PERMANENT_SESSION_LIFETIME=SESSION_LIFETIME,
        SESSION_COOKIE_NAME="saywell_console",
        SESSION_COOKIE_PATH=URL_PREFIX,
        SESSION_COOKIE_SAMESITE="Lax",
        SESSION_COOKIE_SECURE=True,
        WTF_CSRF_CHECK_DEFAULT=False,  # The API uses bearer tokens, which need no CSRF check.
        WTF_CSRF_TIME_LIMIT=None,
    )
    csrf.init_app(app)
    app.register_blueprint(blueprint)
    app.cli.add_command(moderators_cli)


@blueprint.before_request
def require_moderator() -> ResponseReturnValue | None:
    if request.endpoint not in PUBLIC_ENDPOINTS:
        g.moderator = staff.find_signed_in_moderator(session.get("moderator_token", ""))
        if g.moderator is None:
            return redirect(url_for(".sign_in"))
    csrf.protect()
    return None


@blueprint.after_app_request
def finish_console_response(response: Response) -> Response:
    """Select by path, since a URL that matches no route belongs to no blueprint."""
    if f"{request.path}/".startswith(f"{URL_PREFIX}/"):
        replace_json_error(response)
        response.headers.update(SECURITY_HEADERS)
    return response


@blueprint.app_template_filter()
def format_utc(moment: datetime) -> str:
    return moment.astimezone(UTC).strftime("%d %b %Y, %H:%M UTC")


@blueprint.get("/fonts/<any(inter, fraunces):family>.ttf")
def get_font(family: str) -> Response:
    return send_file(fontpkg.path(family), mimetype="font/ttf", max_age=FONT_MAX_AGE_SEC)


@blueprint.route("/sign-in", methods=["GET", "POST"])
@sign_in_limits.limit_failures_per_client
@sign_in_limits.limit_failures_per_account
def sign_in() -> ResponseReturnValue:
    form = SignInForm(request.form)
    if request.method != "POST":
        return render_template("console/sign_in.html", form=form)
    if form.validate():
        moderator = staff.authenticate_moderator(form.data["email"], form.data["password"])
        if moderator is not None:
            session.clear()
            session["moderator_token"] = moderator.session_token
            response = redirect(url_for(".show_reported_takes"))
            sign_in_limits.set_browser_cookie(response, moderator.email)
            return response
        form.form_errors.append("That email and password don’t match.")
    return render_template("console/sign_in.html", form=form), 401


@blueprint.post("/sign-out")
def sign_out() -> ResponseReturnValue:
    staff.end_sessions(g.moderator)
    db.session.commit()
    session.clear()
    return redirect(url_for(".sign_in"))


def render_list(template_name: str, query: Select[Any]) -> str:
    page_number = min(request.args.get("page", 1, type=int), MAX_PAGE_NUMBER)
    return render_template(
        f"console/{template_name}.html",
        page=db.paginate(query, page=page_number, per_page=PAGE_SIZE, error_out=False),
        counts=queues.count_open_items(),
        prompts=PROMPTS_BY_ID,
        reason_labels=REASON_LABELS,
    )


@blueprint.get("/")
def show_reported_takes() -> str:
    return render_list("reported_takes", queues.select_reported_takes())


@blueprint.get("/hidden")
def show_hidden_takes() -> str:
    return render_list("hidden_takes", queues.select_hidden_takes())


@blueprint.get("/reflections")
def show_reported_reflections() -> str:
    return render_list("reported_reflections", queues.select_reported_reflections())


@blueprint.get("/activity")
def show_activity() -> str:
    return render_list("activity", queues.select_actions())


@blueprint.get("/takes/<uuid:public_take_id>/audio")
def get_take_audio(public_take_id: uuid.UUID) -> Response:
    return build_audio_response(queues.find_reviewable_take(public_take_id))


@blueprint.post("/takes/<uuid:public_take_id>/decision")
def decide_take(public_take_id: uuid.UUID) -> ResponseReturnValue:
    decision = request.form.get("decision", type=service.Decision)
    if decision is None:
        raise BadRequest
    action = service.decide_take(g.moderator, public_take_id, decision)
    db.session.commit()
    if action is None:
        flash("That take has already been deleted or removed.", "accent")
    else:
        flash(f"{action.anon_handle} {CONFIRMATIONS[action.kind]}", "success")
    is_from_hidden_list = request.form.get("origin") == "console.show_hidden_takes"
    return redirect(
        url_for(".show_hidden_takes" if is_from_hidden_list else ".show_reported_takes")
    )


@blueprint.post("/reflection-reports/<uuid:report_id>/review")
def review_reflection(report_id: uuid.UUID) -> ResponseReturnValue:
    service.resolve_reflection_report(g.moderator, report_id)
    db.session.commit()
    flash("The reflection is marked as reviewed.", "success")
    return redirect(url_for(".show_reported_reflections"))
