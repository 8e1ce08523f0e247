// Generated from apps/api/openapi.yaml by `npm run generate:api`. Do not edit.

export const API_SCHEMA_HASH = "3e5e50b5bc1b358e";
