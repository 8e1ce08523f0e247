import { execa } from "execa";

import { ROOT_DIRECTORY } from "./paths.mjs";

/**
 * Runs the Expo CLI in a project directory.
 * @param {string} projectDirectory
 * @param {string[]} expoArguments
 * @param {import("execa").Options} [options]
 */
export function runExpo(projectDirectory, expoArguments, options = {}) {
  return execa("expo", expoArguments, {
    cwd: projectDirectory,
    preferLocal: true,
    localDir: ROOT_DIRECTORY,
    ...options,
    // Offline mode turns off Expo's account, version and telemetry requests.
    env: { EXPO_OFFLINE: "1", ...options.env },
  });
}
