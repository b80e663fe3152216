from tests.accounts.mailbox import mailbox  # noqa: F401
