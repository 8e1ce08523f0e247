import which from "which";

// The headless shell opens a page in a fraction of the full browser's time.
const COMMAND_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

/** Returns the executable that CHROMIUM_PATH names, else the first Chromium on PATH. */
export function findChromium(): string | undefined {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : COMMAND_NAMES;
  return commands
    .map((command) => which.sync(command, { nothrow: true }))
    .find((executable) => executable !== null);
}
