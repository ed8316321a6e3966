"""The console's forms. CSRF tokens are checked for the whole blueprint, before any view."""

from wtforms import EmailField, Form, HiddenField, PasswordField, SelectField
from wtforms.validators import DataRequired, Regexp

from saywell.moderation.service import Decision


class SignInForm(Form):
    email = EmailField(
        "Email",
        validators=[
            DataRequired("Enter your email address."),
            Regexp(r"^[^\x00]+@[^\x00]+$", message="That doesn’t look like an email address."),
        ],
        render_kw={"autocomplete": "username", "autofocus": True},
    )
    password = PasswordField(
        "Password",
        validators=[DataRequired("Enter your password.")],
        render_kw={"autocomplete": "current-password"},
    )


class DecisionForm(Form):
    decision = SelectField(choices=[decision.value for decision in Decision])
    origin = HiddenField()
