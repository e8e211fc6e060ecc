"""An SMTP server that prints each message, decoded, so that its links can be clicked."""

import os
import threading
from email import message_from_bytes, policy
from typing import Any

from aiosmtpd.controller import Controller


class PrintingHandler:
    async def handle_DATA(self, _server: Any, _session: Any, envelope: Any) -> str:  # noqa: N802
        message = message_from_bytes(envelope.content, policy=policy.default)
        body = message.get_body()
        print(f"To: {message['To']}\nSubject: {message['Subject']}\n")
        print(body.get_content() if body else "")
        return "250 OK"


if __name__ == "__main__":
    Controller(PrintingHandler(), "127.0.0.1", int(os.environ["SMTP_PORT"])).start()
    threading.Event().wait()
