def list_payloads(user, kind=None):
    """Return the payloads of the user's notifications, newest first, optionally of one kind."""
    payloads = [notification["payload"] for notification in user.list_items("/notifications")]
    return [payload for payload in payloads if kind in (None, payload["kind"])]
