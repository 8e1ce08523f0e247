import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { parse as parseYaml } from "yaml";

import { findUndocumentedChanges } from "./apiDiff.mjs";

const RELEASED_URL = new URL("../../releases/v1/openapi.yaml", import.meta.url);
const RELEASED_JSON = JSON.stringify(parseYaml(readFileSync(RELEASED_URL, "utf8")));

/** `edit` changes a copy of the released document, and also gets its `components.schemas`. */
function listChanges(edit, changelog = "") {
  const current = JSON.parse(RELEASED_JSON);
  edit(current, current.components.schemas);
  const changes = findUndocumentedChanges(JSON.parse(RELEASED_JSON), current, changelog);
  return changes.map(({ subject, description }) => `${subject} ${description}`);
}

function addField(schema, name, { isRequired }) {
  schema.properties[name] = { type: "string" };
  if (isRequired) schema.required.push(name);
}

function replaceText(document, text, replacement) {
  Object.assign(document, JSON.parse(RELEASED_JSON.replaceAll(text, replacement)));
}

function removeTaskRoute({ paths }) {
  delete paths["/tasks/{taskId}"].delete;
}

const BREAKING_EDITS = {
  "DELETE /tasks/:id was removed": removeTaskRoute,
  "GET /health requires a token": ({ paths }) => {
    paths["/health"].get.security = [{ bearerToken: [] }];
  },
  "POST /sessions no longer answers 201": ({ paths }) => {
    delete paths["/sessions"].post.responses[201];
  },
  "POST /sessions lost its application/json request body": ({ paths }) => {
    delete paths["/sessions"].post.requestBody.content["application/json"];
  },
  "POST /auth/signout requires a request body": ({ paths }) => {
    paths["/auth/signout"].post.requestBody = paths["/sessions"].post.requestBody;
  },
  "GET /sessions parameter archived was removed": ({ paths }) => {
    paths["/sessions"].get.parameters.shift();
  },
  "GET /sessions parameter archived became required": ({ paths }) => {
    paths["/sessions"].get.parameters[0].required = true;
  },
  "Label.color was removed": (_, { Label }) => delete Label.properties.color,
  "Label.color became optional": (_, { Label }) => {
    Label.required = Label.required.filter((name) => name !== "color");
  },
  "Label.color can be null": (_, { Label }) => (Label.properties.color.nullable = true),
  "Label.color changed its type from string to integer": (_, { Label }) => {
    Label.properties.color.type = "integer";
  },
  "SessionDelete.reason lost the value access_lost": (_, { SessionDeletionReason }) =>
    SessionDeletionReason.enum.pop(),
  "LabelCreateRequest.icon became required": (_, { LabelCreateRequest }) => {
    addField(LabelCreateRequest, "icon", { isRequired: true });
  },
  "LabelCreateRequest.name has a lower maxLength": (_, { LabelCreateRequest }) => {
    LabelCreateRequest.properties.name.maxLength -= 1;
  },
  "LabelCreateRequest.name has a higher minLength": (_, { LabelCreateRequest }) => {
    LabelCreateRequest.properties.name.minLength += 1;
  },
  "LabelCreateRequest.color is restricted to an enum": (_, { LabelCreateRequest }) => {
    LabelCreateRequest.properties.color.enum = ["#1264a3"];
  },
  "OutgoingMessageRequest.replyToId no longer accepts null": (_, { OutgoingMessageRequest }) => {
    delete OutgoingMessageRequest.properties.replyToId.nullable;
  },
  "Typing.userId was removed": (_, { Typing }) => delete Typing.properties.userId,
  "session:read was removed": (document) => {
    delete document["x-socket-events"].serverToClient["session:read"];
  },
  "fileBytes changed from 52428800 to 1000": (document) => (document["x-limits"].fileBytes = 1000),
  "minYear changed from 1900 to 1970": (document) => (document["x-limits"].minYear = 1970),
};

const COMPATIBLE_EDITS = {
  "a new route": ({ paths }) => (paths["/status"] = paths["/health"]),
  "a new response field": (_, { Label }) => addField(Label, "icon", { isRequired: true }),
  "a new optional request field": (_, { LabelCreateRequest }) => {
    addField(LabelCreateRequest, "icon", { isRequired: false });
  },
  "a new enum value": (_, { MessageKind }) => MessageKind.enum.push("poll"),
  "a higher maxLength": (_, { LabelCreateRequest }) => {
    LabelCreateRequest.properties.name.maxLength += 1;
  },
  "a renamed path parameter": (document) => replaceText(document, "{taskId}", "{id}"),
  "a renamed component": (document) => replaceText(document, "LabelCreateRequest", "NewLabel"),
};

for (const [expected, edit] of Object.entries(BREAKING_EDITS)) {
  test(`reports: ${expected}`, () => assert.deepEqual(listChanges(edit), [expected]));
}

for (const [name, edit] of Object.entries(COMPATIBLE_EDITS)) {
  test(`accepts ${name}`, () => assert.deepEqual(listChanges(edit), []));
}

test("reports a value that a request enum lost", () => {
  const changes = listChanges((_, { Priority }) => Priority.enum.pop());

  assert.ok(changes.includes("TaskCreateRequest.priority lost the value critical"));
});

test("accepts a change that the unreleased breaking changes name", () => {
  const changelog = "## Unreleased\n### Breaking changes\n- `DELETE /tasks/{taskId}` is removed.";

  assert.deepEqual(listChanges(removeTaskRoute, changelog), []);
});

for (const headings of ["## Unreleased\n### Added", "## Version 2\n### Breaking changes"]) {
  test(`reports a change that is named only under ${JSON.stringify(headings)}`, () => {
    const changelog = `${headings}\n- \`DELETE /tasks/:id\``;

    assert.deepEqual(listChanges(removeTaskRoute, changelog), ["DELETE /tasks/:id was removed"]);
  });
}
