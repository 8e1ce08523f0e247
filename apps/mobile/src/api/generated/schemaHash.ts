// Generated from apps/api/openapi.yaml by `npm run generate:api`. Do not edit.

export const API_SCHEMA_HASH = "4246659c84294480";
