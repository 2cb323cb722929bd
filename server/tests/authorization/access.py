"""The columns of the table in routes.py. The roles are users of scenario.py."""

from dataclasses import dataclass

SUCCESS = "success"


@dataclass(frozen=True)
class Access:
    """The active members who may call a route, and those who get error_code."""

    allowed_roles: tuple[str, ...]
    denied_roles: tuple[str, ...] = ()
    error_code: str | None = None


@dataclass(frozen=True)
class Route:
    request_line: str
    access: Access
    body: dict | None = None
    has_photo: bool = False
    # The outcomes for callers who are not active members. A non-member always gets not_found.
    pending_member: str = "not_found"
    removed_member: str = "not_found"
    # The placeholder for which an id from another group makes the route succeed without effect, instead of failing.
    ignored_foreign_id: str | None = None


MEMBER = Access(("member",))
ADMIN = Access(("admin",), ("orderer", "member"), "admin_required")
ORDERER = Access(("orderer",), ("admin", "participant", "member"), "orderer_required")
ORDERER_OR_ADMIN = Access(("orderer", "admin"), ("member",), "orderer_required")
ORDERER_OR_OWNER = Access(("orderer", "participant"), ("admin", "member"), "orderer_required")
ORDER_MEMBER = Access(("orderer", "participant"), ("admin", "member"), "forbidden")
UPLOADER = Access(("orderer",), ("admin", "participant"), "not_found")
# The participant owns the items, is the volunteer, is offered the handover, and owes the orderer.
OWNER = Access(("participant",), ("admin", "orderer", "member"), "forbidden")
DEBTOR = Access(("participant",), ("admin", "member"), "no_debt")
# The orderer has reported a payment to the participant.
PAYEE = Access(("participant",), ("admin", "member"), "not_found")


def allow_creditor(error_code):
    return Access(("orderer",), ("admin", "participant"), error_code)
