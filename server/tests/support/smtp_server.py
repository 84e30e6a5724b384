"""A minimal SMTP server on loopback that records what it receives."""

import ssl
import subprocess
from base64 import b64decode
from contextlib import contextmanager
from email import message_from_bytes, policy
from socketserver import BaseRequestHandler, TCPServer
from threading import Thread


def create_certificate(directory):
    """Write a self-signed certificate for 127.0.0.1 with its key, and return the file's path."""
    path = directory / "certificate.pem"
    options = "-x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1"
    command = ["openssl", "req", *options.split(), "-keyout", path, "-out", path]
    subprocess.run(command, check=True, capture_output=True)
    return path


class SmtpHandler(BaseRequestHandler):
    def handle(self):
        self.reader = self.request.makefile("rb")
        if self.server.security == "tls":
            self.start_tls()
        self.send_reply("220 ready")
        while line := self.reader.readline():
            self.handle_command(*line.decode().split())

    def handle_command(self, command, *arguments):
        match command.upper():
            case "EHLO":
                self.send_reply("250-localhost\r\n250-STARTTLS\r\n250 AUTH PLAIN")
            case "STARTTLS":
                self.send_reply("220 ready")
                self.start_tls()
            case "AUTH":
                self.server.credentials = b64decode(arguments[1]).decode().split("\0")[1:]
                self.send_reply("235 authenticated")
            case "DATA":
                self.send_reply("354 continue")
                content = b"".join(iter(self.reader.readline, b".\r\n"))
                self.server.messages.append(message_from_bytes(content, policy=policy.default))
                self.send_reply("250 accepted")
            case "QUIT":
                self.send_reply("221 closing")
            case _:
                self.send_reply("250 ok")

    def send_reply(self, reply):
        self.request.sendall(f"{reply}\r\n".encode())

    def start_tls(self):
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.reader = self.request.makefile("rb")
        self.server.used_tls = True


class SmtpServer(TCPServer):
    def __init__(self, security, certificate_path):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.security = security
        self.tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        self.tls_context.load_cert_chain(certificate_path)
        self.messages = []
        self.credentials = None
        self.used_tls = False


@contextmanager
def run_smtp_server(security, certificate_path):
    with SmtpServer(security, certificate_path) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()
