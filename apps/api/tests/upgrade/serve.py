"""Migrates and serves DATABASE_URL. Arguments: the clock's start time, and a listening socket."""

import sys
from datetime import datetime

import django
import time_machine
import uvicorn
from django.core.management import call_command

if __name__ == "__main__":
    start_time, socket_descriptor = sys.argv[1:]
    # The recorded tokens expire, and some lists depend on the current date.
    with time_machine.travel(datetime.fromisoformat(start_time)):
        django.setup()
        call_command("migrate", verbosity=0)
        uvicorn.run("config.asgi:application", fd=int(socket_descriptor), log_config=None)
