// Generated from apps/api/openapi.yaml by `npm run generate:api`. Do not edit.

export const API_SCHEMA_HASH = "5c1e4372e49c13b6";
