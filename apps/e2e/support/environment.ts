/** What global set-up started. Workers inherit it through an environment variable. */
interface RunEnvironment {
  serverUrl: string;
  previewUrl: string;
  databaseUrl: string;
  mediaDirectory: string;
  mailDirectory: string;
}

export function setRunEnvironment(environment: RunEnvironment): void {
  process.env.E2E_ENVIRONMENT = JSON.stringify(environment);
}

export function getRunEnvironment(): RunEnvironment {
  if (!process.env.E2E_ENVIRONMENT) throw new Error("Global set-up has not set E2E_ENVIRONMENT");
  return JSON.parse(process.env.E2E_ENVIRONMENT);
}
