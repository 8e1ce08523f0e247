// Generated from apps/api/openapi.yaml by `npm run generate:api`. Do not edit.

export const API_SCHEMA_HASH = "ee8a3820a73b0697";
