"""The operations and socket events that openapi.yaml declares."""

from dataclasses import dataclass

import schemathesis
from django.conf import settings

SCHEMA = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")


@dataclass
class Operation:
    method: str
    path: str
    success_status: int
    is_multipart: bool
    # The query parameters of a GET or DELETE, or else the properties of the body.
    input_fields: list[str]

    @property
    def has_body(self):
        return self.method not in ("GET", "DELETE")


def _parse_operation(method, path, definition):
    content = definition.get("requestBody", {}).get("content", {})
    parameters = definition.get("parameters", [])
    input_fields = [parameter["name"] for parameter in parameters if parameter["in"] == "query"]
    for body in content.values():
        component_name = body["schema"]["$ref"].rpartition("/")[2]
        input_fields += SCHEMA.raw_schema["components"]["schemas"][component_name]["properties"]
    return Operation(
        method=method.upper(),
        path=path,
        success_status=int(min(definition["responses"])),
        is_multipart="multipart/form-data" in content,
        input_fields=input_fields,
    )


OPERATIONS = {
    definition["operationId"]: _parse_operation(method, path, definition)
    for path, definitions in SCHEMA.raw_schema["paths"].items()
    for method, definition in definitions.items()
}
WRITES = [name for name, operation in OPERATIONS.items() if operation.method.upper() != "GET"]
CLIENT_EVENTS = list(SCHEMA.raw_schema["x-socket-events"]["clientToServer"])
