"""Invites users, signs them in and reads the mail that they were sent."""

import re
from uuid import uuid4

from dev.accounts import DEV_PASSWORD

NEW_PASSWORD = "fescue and bent 42"


def generate_email():
    return f"{uuid4().hex}@example.com"


def post_user(admin, *, headers=None, **fields):
    body = {"name": "Lena Fischer", "email": generate_email()} | fields
    return admin.post("/users", json=body, headers=headers)


def invite_user(admin, **fields):
    return post_user(admin, **fields).raise_for_status().json()


def patch_user(admin, user_id, **changes):
    return admin.patch(f"/users/{user_id}", json=changes)


def post_login(client, email, password=DEV_PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def post_reset(client, email):
    return client.post("/auth/reset", json={"email": email})


def post_password(client, token, password=NEW_PASSWORD):
    return client.post("/auth/password", json={"oneTimeToken": token, "password": password})


def post_password_change(user, current_password=DEV_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return user.post("/me/password", json=body)


def list_messages(fakes, email):
    return [message for message in fakes.mail_sender.sent_messages if message.recipient == email]


def get_mailed_token(fakes, email):
    return re.search(r"^[A-Z2-7]{12}$", list_messages(fakes, email)[-1].body, re.MULTILINE)[0]


def get_error(response):
    return response.status_code, response.json()["code"]
