import path from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));
export const API_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/api");
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/mobile");
export const PREVIEW_DIRECTORY = path.join(MOBILE_DIRECTORY, "dev");
