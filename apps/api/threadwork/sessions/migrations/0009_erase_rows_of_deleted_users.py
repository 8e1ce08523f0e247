from django.db import migrations

# In version 1, a write that raced with the deletion of its user survived it, and approving such an
# access request created a grant. A deleted user has no email.
ERASE_ROWS = """
WITH deleted_user AS (
    SELECT id FROM accounts_user WHERE email IS NULL
), deleted_request AS (
    DELETE FROM work_sessions_accessrequest WHERE user_id IN (TABLE deleted_user) RETURNING id
), deleted_grant AS (
    DELETE FROM work_sessions_grant WHERE user_id IN (TABLE deleted_user)
), deleted_marker AS (
    DELETE FROM chat_readmarker WHERE user_id IN (TABLE deleted_user)
), deleted_device AS (
    DELETE FROM notifications_device WHERE user_id IN (TABLE deleted_user)
)
DELETE FROM notifications_notification
WHERE user_id IN (TABLE deleted_user)
    OR (ref_kind = 'access_request' AND ref_id IN (TABLE deleted_request))
"""


class Migration(migrations.Migration):
    dependencies = [
        ("work_sessions", "0008_retention"),
        ("chat", "0001_initial"),
        ("notifications", "0001_initial"),
    ]

    operations = [migrations.RunSQL(ERASE_ROWS, migrations.RunSQL.noop)]
