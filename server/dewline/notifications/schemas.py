from datetime import datetime
from uuid import UUID

from pydantic import Field

from dewline.notifications.payloads import NotificationPayload
from dewline.pagination import MAX_PAGE_SIZE, PageQuery
from dewline.schemas import ApiModel

# Smaller than other pages, because every launch and every push fetches the first one.
INBOX_PAGE_SIZE = 20
MAX_READ_RECEIPT_ID_COUNT = 1000


class NotificationQuery(PageQuery):
    limit: int = Field(INBOX_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)
    unread: bool = False


class NotificationRead(ApiModel):
    id: UUID
    payload: NotificationPayload
    created_at: datetime
    read_at: datetime | None


class ReadReceipt(ApiModel):
    ids: list[UUID] = Field(max_length=MAX_READ_RECEIPT_ID_COUNT)


class PushTokenRead(ApiModel):
    push_token: str
