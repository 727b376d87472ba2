import re

from tests.members import PASSWORD

NEW_PASSWORD = "a new test password"
WRONG_PASSWORD = "a wrong test password"


def post_password_change(member, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return member.send_request("POST", "/auth/password", body)


def post_reset_request(client, email):
    return client.post("/auth/password-reset/request", json={"email": email})


def build_confirmation(reset_response, mail_body):
    code = re.search(r"\d{8}", mail_body).group()
    return {"resetToken": reset_response.json()["resetToken"], "code": code, "newPassword": NEW_PASSWORD}


def request_reset(client, mailer, email):
    """Return the body that confirms the reset."""
    reset_response = post_reset_request(client, email).raise_for_status()
    return build_confirmation(reset_response, mailer.find_mails(email)[-1].body)


def post_reset_confirmation(client, confirmation):
    return client.post("/auth/password-reset/confirm", json=confirmation)
