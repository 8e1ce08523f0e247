import asyncio

from django.http import StreamingHttpResponse

from threadwork.core.asgi_handler import ThreadPoolHandler

CHUNK_COUNT = 1000


def stream_chunks(receive):
    """The number of chunks that were read for a client whose next message is `receive()`."""
    read_chunks = []

    async def generate_chunks():
        for index in range(CHUNK_COUNT):
            read_chunks.append(index)
            yield b"chunk"

    response = StreamingHttpResponse(generate_chunks())
    asyncio.run(ThreadPoolHandler().stream_response(response, receive, lambda _: asyncio.sleep(0)))
    return len(read_chunks)


def test_connected_client_gets_the_whole_stream():
    assert stream_chunks(receive=asyncio.Event().wait) == CHUNK_COUNT


def test_stream_stops_when_the_client_disconnects():
    assert stream_chunks(receive=lambda: asyncio.sleep(0, {"type": "http.disconnect"})) < 10
