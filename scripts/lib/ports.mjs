import getPort from "get-port";

import { CommandError } from "./command.mjs";

/**
 * Returns the port that an environment variable names, after checking that it is free.
 * @param {string} variableName
 * @param {number} defaultPort Applies when the variable is unset.
 */
export async function getConfiguredPort(variableName, defaultPort) {
  const value = process.env[variableName] || defaultPort;
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1024 || port > 65535) {
    throw new CommandError(`${variableName} must be a port from 1024 to 65535, not "${value}".`);
  }
  if ((await getPort({ port })) !== port) {
    throw new CommandError(
      `Port ${port} is in use: stop the program that uses it, or set ${variableName} to another port.`,
    );
  }
  return port;
}
