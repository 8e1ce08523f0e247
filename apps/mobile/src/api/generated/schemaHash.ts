// Generated from apps/api/openapi.yaml by `npm run generate:api`. Do not edit.

export const API_SCHEMA_HASH = "c9ad2d396a76fa1a";
