from saywell.api import PublicBlueprint
from saywell.auth.schemas import SessionSchema, SignInSchema
from saywell.auth.service import Provider, sign_in
from saywell.auth.session import create_session_token
from saywell.database import db
from saywell.extensions import limiter
from saywell.wallet.service import read_wallet

blueprint = PublicBlueprint("auth", __name__)


@blueprint.route("/auth/session", methods=["POST"])
@limiter.limit("300/minute")  # Per address; a mobile carrier puts many people behind one.
@blueprint.doc(security=[])
@blueprint.arguments(SignInSchema, as_kwargs=True)
@blueprint.response(200, SessionSchema)
def create_session(
    provider: Provider,
    identity_token: str,
    nonce: str | None = None,
    authorization_code: str | None = None,
) -> dict[str, object]:
    """Exchange an Apple or Google identity token for a session.

    The first sign-in creates the user and a wallet. While the session is in use, a response may
    carry its replacement in the X-Session-Token header.
    """
    user = sign_in(provider, identity_token, nonce, authorization_code)
    db.session.commit()
    return {"token": create_session_token(user.id), "profile": user, "wallet": read_wallet(user.id)}
