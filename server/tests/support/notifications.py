def list_payloads(user, kind):
    """Return the payloads of the user's notifications of one kind, newest first."""
    payloads = [notification["payload"] for notification in user.list_items("/notifications")]
    return [payload for payload in payloads if payload["kind"] == kind]
