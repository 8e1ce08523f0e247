"""A real SMTP server on loopback. The start of the recipient's address selects its reply.

`python -m testing.smtp_server PORT` prints each event as a line of JSON.
"""

import asyncio
import json
import signal
import sys
from email import message_from_bytes

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

HOST = "127.0.0.1"
PASSWORD = "correct/password"
RECIPIENT_ERRORS = {
    "busy": "450 4.2.0 Try again later",
    "full": "552 5.2.2 Mailbox full",
    "relayed": "554 5.7.1 Relay access denied",
    "unauthenticated": "530 Authentication required",
    "unknown": "550 5.1.1 No such user",
}
DATA_ERRORS = {"deferred": "451 4.3.0 Try again later", "spam": "554 5.7.1 Rejected as spam"}
SLOW_ACKNOWLEDGEMENT_SECONDS = 12


class Handler:
    """Also: `greylisted` gets 450 once, `hanging` no reply to RCPT, `slow` a late one to DATA."""

    def __init__(self, record_event):
        self._record_event = record_event
        self._greylisted_addresses = set()

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        self._record_event({"type": "recipient", "to": address})
        behavior = _get_behavior(address)
        if behavior == "hanging":
            await asyncio.Event().wait()
        if behavior == "greylisted" and address not in self._greylisted_addresses:
            self._greylisted_addresses.add(address)
            return RECIPIENT_ERRORS["busy"]
        if behavior in RECIPIENT_ERRORS:
            return RECIPIENT_ERRORS[behavior]
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        [address] = envelope.rcpt_tos
        behavior = _get_behavior(address)
        if behavior in DATA_ERRORS:
            return DATA_ERRORS[behavior]
        subject = message_from_bytes(envelope.content)["Subject"]
        self._record_event({"type": "email", "to": address, "subject": subject})
        if behavior == "slow":
            await asyncio.sleep(SLOW_ACKNOWLEDGEMENT_SECONDS)
        return "250 OK"


def _get_behavior(address):
    return address.split("@")[0].split("+")[0]


def _authenticate(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials.password.decode() == PASSWORD, handled=False)


def start_smtp_server(port, record_event):
    options = {"authenticator": _authenticate, "auth_require_tls": False, "ready_timeout": 60}
    controller = Controller(Handler(record_event), HOST, port, **options)
    controller.start()
    return controller


def print_event(event):
    print(json.dumps(event), flush=True)  # noqa: T201


if __name__ == "__main__":
    start_smtp_server(int(sys.argv[1]), print_event)
    print_event({"type": "ready"})
    while True:
        signal.pause()
