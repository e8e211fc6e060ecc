import re
import socket
from email import message_from_bytes, policy


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class MailSink:
    """An aiosmtpd handler that keeps message bodies by recipient."""

    def __init__(self, port):
        self.port = port
        self.bodies = {}

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        message = message_from_bytes(envelope.content, policy=policy.default)
        for recipient in envelope.rcpt_tos:
            self.bodies.setdefault(recipient, []).append(message.get_body().get_content())
        return "250 OK"

    def find_code(self, recipient):
        return re.search(r"code=([\w-]+)", self.bodies[recipient][-1]).group(1)
