"""Account deletion in a browser, for people who no longer have the app. The forms need no JavaScript."""

from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Form, Request
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from burjlens.accounts import service
from burjlens.accounts.apple import OptionalAppleClient
from burjlens.accounts.email_codes import EmailCodes
from burjlens.accounts.jobs import schedule_apple_revocations
from burjlens.accounts.mail import CodePurpose
from burjlens.accounts.schemas import EmailCodeRequest, EmailCodeVerification
from burjlens.database import DatabaseSession
from burjlens.errors import ApiError
from burjlens.pages.rendering import Pages

router = APIRouter()

FormText = Annotated[str, Form()]


@router.get("/delete-account")
def show_deletion_form(pages: Pages) -> HTMLResponse:
    return pages.render_page("delete_account", email="", error=None)


@router.post("/delete-account")
def request_deletion_code(pages: Pages, email_codes: EmailCodes, email: FormText = "") -> HTMLResponse:
    try:
        form = EmailCodeRequest(email=email)
        email_codes.send_code(form.email, CodePurpose.DELETE_ACCOUNT, pages.language)
    except ValidationError:
        return pages.render_page("delete_account", 422, email=email, error="invalid_email")
    except ApiError as error:
        return pages.render_page("delete_account", error.status_code, error.headers, email=email, error=error.code)
    return pages.render_page("confirm_deletion", email=form.email, error=None)


@router.post("/delete-account/confirm")
def confirm_deletion(
    pages: Pages,
    email_codes: EmailCodes,
    session: DatabaseSession,
    apple_client: OptionalAppleClient,
    background_tasks: BackgroundTasks,
    request: Request,
    email: FormText = "",
    code: FormText = "",
) -> HTMLResponse:
    try:
        form = EmailCodeVerification(email=email, code=code)
        email_codes.consume_code(form.email, CodePurpose.DELETE_ACCOUNT, form.code)
    except ValidationError:
        return pages.render_page("confirm_deletion", 422, email=email, error="invalid_code")
    except ApiError as error:
        return pages.render_page("confirm_deletion", error.status_code, error.headers, email=email, error=error.code)

    account_id = service.find_account_id(session, form.email)
    if account_id:
        service.delete_account(session, account_id)
    session.commit()
    schedule_apple_revocations(background_tasks, request, apple_client)
    return pages.render_page("deletion_result", email=form.email, is_deleted=account_id is not None)
