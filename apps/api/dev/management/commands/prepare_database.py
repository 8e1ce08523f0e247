from typing import Any

import psycopg
from django.core.management import BaseCommand, CommandError, CommandParser, call_command
from django.db import connection
from psycopg.sql import SQL, Identifier

from dev.seed import seed_database
from threadwork.accounts.models import User


class Command(BaseCommand):
    help = "Create the DATABASE_URL database if it is missing, migrate it, and seed it if empty."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--no-seed", action="store_true", help="Leave the database empty.")
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")
        parser.add_argument("--drop", action="store_true", help="Drop the database and exit.")

    def handle(self, *, no_seed: bool, reset: bool, drop: bool, **options: Any) -> None:
        name = connection.settings_dict["NAME"]
        with _connect_to_maintenance_database() as server:
            if reset or drop:
                server.execute(SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(Identifier(name)))
            if drop:
                return
            if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
                statement = SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
                server.execute(statement.format(Identifier(name)))

        call_command("migrate", verbosity=0)
        if not no_seed and not User.objects.exists():
            seed_database()
        self.stdout.write(f"Database {name} is ready.")


def _connect_to_maintenance_database() -> psycopg.Connection:
    parameters = {**connection.get_connection_params(), "dbname": "postgres"}
    try:
        return psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        message = f"Cannot connect to PostgreSQL; start it or correct DATABASE_URL ({reason})."
        raise CommandError(message) from error
