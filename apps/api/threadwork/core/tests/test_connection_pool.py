import pytest
from django.db import connection

from threadwork.accounts.models import User

pytestmark = pytest.mark.django_db(transaction=True)


def terminate_pooled_connections(count):
    """Leave `count` connections in the pool whose server processes have exited."""
    pooled_connections = [connection.pool.getconn() for _ in range(count)]
    for pooled in pooled_connections:
        with connection.cursor() as cursor:
            cursor.execute("SELECT pg_terminate_backend(%s, 5000)", [pooled.info.backend_pid])
    for pooled in pooled_connections:
        connection.pool.putconn(pooled)


def test_query_succeeds_after_the_server_closed_the_pooled_connections():
    terminate_pooled_connections(8)
    connection.close()

    assert User.objects.count() == 0
