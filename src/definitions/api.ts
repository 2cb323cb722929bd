/** The API's request and response types, generated from server/openapi.json. */
export type * from '../services/api/generated/client';
