from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, select

from lightstack.accounts.lifecycle import remove_account
from lightstack.accounts.models import LinkedAccount, PendingLink
from lightstack.accounts.snapshot import load_account
from lightstack.database import get_current_time
from lightstack.extensions import db

UNUSED_ACCOUNT_LIFETIME = timedelta(days=365)


@shared_task
def purge_unused_records() -> None:
    """Delete expired pending links and accounts that have been unused for a year."""
    now = get_current_time()
    db.session.execute(delete(PendingLink).where(PendingLink.expires_at <= now))
    unused_account_ids = db.session.scalars(
        select(LinkedAccount.id).where(LinkedAccount.last_used_at < now - UNUSED_ACCOUNT_LIFETIME)
    ).all()
    db.session.commit()
    for account_id in unused_account_ids:
        if account := load_account(account_id):
            remove_account(account)
