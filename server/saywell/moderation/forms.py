"""The sign-in form. The console checks CSRF tokens for its whole blueprint, before any view."""

from wtforms import EmailField, Form, PasswordField
from wtforms.validators import DataRequired, Regexp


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
