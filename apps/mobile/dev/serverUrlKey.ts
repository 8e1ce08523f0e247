/** End-to-end runs store their server's address under this key, so one export fits any port. */
export const SERVER_URL_STORAGE_KEY = "threadwork-preview:server-url";
