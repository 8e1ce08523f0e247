"""Converts exceptions to the API's error format."""

import errno
import logging
from typing import Any

from django.db import IntegrityError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from psycopg.errors import (
    DeadlockDetected,
    DiskFull,
    ForeignKeyViolation,
    LockNotAvailable,
    UniqueViolation,
)
from rest_framework import exceptions
from rest_framework.response import Response

from threadwork.core.errors import (
    ApplicationError,
    MalformedRequestError,
    NotFoundError,
    ServerBusyError,
    ServerError,
    StorageUnavailableError,
    UnauthorizedError,
)

logger = logging.getLogger(__name__)


def convert_exception(exception: Exception) -> ApplicationError | None:
    """Return the API error that `exception` represents, or None for an unexpected one."""
    match exception:
        case ApplicationError():
            return exception
        case exceptions.ValidationError():
            return _convert_validation_error(exception)
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            return UnauthorizedError()
        case exceptions.ParseError() | exceptions.UnsupportedMediaType():
            return MalformedRequestError()
        case exceptions.APIException():
            error = ApplicationError(str(exception.detail), code=exception.default_code)
            error.status = exception.status_code
            return error
        case Http404():
            return NotFoundError()
        # Two concurrent requests passed the same uniqueness check.
        case IntegrityError(__cause__=UniqueViolation()):
            return ApplicationError("This already exists.", code="conflict")
        # A concurrent request deleted a row that this one refers to.
        case IntegrityError(__cause__=ForeignKeyViolation()):
            return NotFoundError()
        case OperationalError(__cause__=LockNotAvailable() | DeadlockDetected()):
            logger.warning("A request was rolled back while waiting for a lock: %s", exception)
            return ServerBusyError()
        case (
            OSError(errno=errno.ENOSPC | errno.EDQUOT | errno.EFBIG | errno.EROFS | errno.EACCES)
            | OperationalError(__cause__=DiskFull())
        ):
            logger.error("A disk is full or read-only", exc_info=exception)
            return StorageUnavailableError()
    return None


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    error = convert_exception(exception)
    if error is None:
        return None
    headers = {"WWW-Authenticate": "Bearer"} if error.status == 401 else None
    return Response(error.to_payload(), status=error.status, headers=headers)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(MalformedRequestError().to_payload(), status=MalformedRequestError.status)


def handle_unknown_route(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(NotFoundError().to_payload(), status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse(ServerError().to_payload(), status=ServerError.status)


def _convert_validation_error(exception: exceptions.ValidationError) -> ApplicationError:
    details = exception.detail if isinstance(exception.detail, dict) else {}
    field_errors = {
        str(field): _flatten_messages(detail)
        for field, detail in details.items()
        if field != "non_field_errors"
    }
    return ApplicationError(_flatten_messages(exception.detail)[0], field_errors=field_errors)


def _flatten_messages(detail: object) -> list[str]:
    if isinstance(detail, dict):
        detail = list(detail.values())
    if isinstance(detail, list):
        return [message for child in detail for message in _flatten_messages(child)]
    return [str(detail)]
