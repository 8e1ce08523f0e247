import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { execa } from "execa";

import { ROOT_DIRECTORY } from "./paths.mjs";

/** The Hermes compiler has no build for Linux on Arm. */
export const HAS_HERMES_COMPILER = !(process.platform === "linux" && process.arch === "arm64");

/** @type {Partial<Record<NodeJS.Platform, string>>} */
const BUILD_DIRECTORIES = { darwin: "osx-bin", win32: "win64-bin" };
const COMPILER_PATH = path.join(
  ROOT_DIRECTORY,
  "node_modules/hermes-compiler/hermesc",
  BUILD_DIRECTORIES[process.platform] ?? "linux64-bin",
  "hermesc",
);

/**
 * Compiles `source` to bytecode. Returns the compiler's errors, or undefined if there are none.
 * @param {string} source
 */
export async function findHermesErrors(source) {
  const directory = await mkdtemp(path.join(tmpdir(), "threadwork-hermes-"));
  try {
    await writeFile(path.join(directory, "source.js"), source);
    const compilerArguments = ["-emit-binary", "-out", "source.hbc", "source.js"];
    const result = await execa(COMPILER_PATH, compilerArguments, { cwd: directory, reject: false });
    return result.failed ? result.stderr || result.shortMessage : undefined;
  } finally {
    await rm(directory, { recursive: true });
  }
}
