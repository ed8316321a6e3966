import uuid

from saywell.database import db
from saywell.reflections.models import CloudReflection


def create_cloud_reflection(user, take_id=None, worked="You opened with your claim."):
    reflection = CloudReflection(
        user_id=user.id,
        ref_id=uuid.uuid4(),
        take_id=take_id or uuid.uuid4(),
        worked=worked,
        pattern="The reasons arrived together.",
        try_next="Give one reason its own sentence.",
        surprise="You ended on a question.",
    )
    db.session.add(reflection)
    db.session.commit()
    return reflection
