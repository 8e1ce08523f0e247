from collections.abc import Iterable, Mapping
from typing import IO, Any

import orjson
from rest_framework.exceptions import ParseError
from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.parsers import JSONParser
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request


class JsonParser(JSONParser):
    """Reads UTF-8 only. django-orjson's parser answers 500 to a body with an incorrect charset."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            return orjson.loads(stream.read())
        except orjson.JSONDecodeError as error:
            raise ParseError from error


class JsonNegotiation(DefaultContentNegotiation):
    """Ignores `Accept`, so that a download requested as `image/*` does not fail with 406."""

    def select_renderer(
        self, request: Request, renderers: Iterable[BaseRenderer], format_suffix: str | None = None
    ) -> tuple[BaseRenderer, str]:
        renderer = next(iter(renderers))
        return renderer, renderer.media_type


def extend_json_object(content: bytes, fields: Mapping[str, Any]) -> orjson.Fragment:
    """Add `fields` to the JSON object `content` without parsing it. Neither may be empty."""
    added_members = orjson.dumps(fields).removeprefix(b"{")
    return orjson.Fragment(content.removesuffix(b"}") + b"," + added_members)
