from concurrent.futures import ThreadPoolExecutor

from celery import current_app


def test_request_threads_use_the_configured_app():
    with ThreadPoolExecutor() as executor:
        assert executor.submit(lambda: current_app.main).result() == "threadwork"
