import re

EMAIL = "asha@saywell.test"
PASSWORD = "correct horse battery"


def post_form(browser, path, **fields):
    page = browser.get("/console/sign-in").text
    csrf_token = re.search(r'name="csrf_token" value="([^"]+)"', page)[1]
    return browser.post(path, data={"csrf_token": csrf_token, **fields})


def sign_in(browser, email=EMAIL, password=PASSWORD):
    return post_form(browser, "/console/sign-in", email=email, password=password)


def is_signed_in(browser):
    return browser.get("/console/").status_code == 200


def post_decision(console, share, decision, **fields):
    return post_form(console, f"/console/takes/{share['id']}/decision", decision=decision, **fields)
