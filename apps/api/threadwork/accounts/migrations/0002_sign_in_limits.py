import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models

import threadwork.accounts.models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0001_initial"),
        ("knox", "0009_extend_authtoken_field"),
    ]

    operations = [
        migrations.CreateModel(
            name="TokenDevice",
            fields=[
                (
                    "token",
                    models.OneToOneField(
                        db_constraint=False,
                        on_delete=django.db.models.deletion.DO_NOTHING,
                        primary_key=True,
                        related_name="device",
                        serialize=False,
                        to=settings.KNOX_TOKEN_MODEL,
                    ),
                ),
                ("name", models.CharField(max_length=80)),
            ],
        ),
        migrations.RunSQL(
            """
            ALTER TABLE accounts_tokendevice ADD CONSTRAINT tokendevice_token_fk
            FOREIGN KEY (token_id) REFERENCES knox_authtoken (digest) ON DELETE CASCADE
            """,
            migrations.RunSQL.noop,
        ),
        # A pending code has no seed, and AddField would give every row the same one.
        migrations.RunSQL("DELETE FROM accounts_signincode", migrations.RunSQL.noop),
        migrations.RemoveField(
            model_name="signincode",
            name="attempt_count",
        ),
        migrations.RemoveField(
            model_name="signincode",
            name="digest",
        ),
        migrations.RemoveField(
            model_name="signincode",
            name="request_count",
        ),
        migrations.RemoveField(
            model_name="signincode",
            name="window_started_at",
        ),
        migrations.AddField(
            model_name="signincode",
            name="created_at",
            field=models.DateTimeField(default=django.utils.timezone.now),
        ),
        migrations.AddField(
            model_name="signincode",
            name="seed",
            field=models.CharField(default=threadwork.accounts.models.generate_seed, max_length=64),
        ),
        migrations.CreateModel(
            name="SignInEvent",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("email_pending", "Email Pending"),
                            ("email_sent", "Email Sent"),
                            ("wrong_guess", "Wrong Guess"),
                        ],
                        max_length=16,
                    ),
                ),
                ("email", models.EmailField(max_length=254)),
                ("client_key", models.CharField(max_length=64)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
            ],
            options={
                "indexes": [
                    models.Index(fields=["email", "created_at"], name="signinevent_email"),
                    models.Index(fields=["client_key", "created_at"], name="signinevent_client"),
                ],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(
                            ("kind__in", ["email_pending", "email_sent", "wrong_guess"])
                        ),
                        name="signinevent_kind_valid",
                    )
                ],
            },
        ),
    ]
