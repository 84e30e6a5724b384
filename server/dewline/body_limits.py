from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

# The largest upload is a 20 MB import file; the remainder is for multipart framing.
MAX_UPLOAD_BYTES = 21 * 1024 * 1024
# JSON is parsed on the event loop, before the caller is authenticated.
MAX_JSON_BYTES = 4 * 1024 * 1024


class BodyLimitMiddleware:
    """Applies the size limit of the request's content type."""

    def __init__(self, app: ASGIApp) -> None:
        self.upload_app = RequestBodyLimitMiddleware(app, max_body_size=MAX_UPLOAD_BYTES)
        self.json_app = RequestBodyLimitMiddleware(app, max_body_size=MAX_JSON_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        content_type = Headers(raw=scope.get("headers")).get("Content-Type", "")
        app = self.upload_app if content_type.startswith("multipart/form-data") else self.json_app
        await app(scope, receive, send)
