from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def run_concurrently(*functions):
    """Run each of `functions` in its own thread and connection. Requires `transaction=True`."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
