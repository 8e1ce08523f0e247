// Fails if Hermes rejects a regular expression that the app or its text libraries build at run
// time. The bundle export checks only literals, and tests run on V8, which accepts more syntax.
// Run it with tsx, because it loads the app's TypeScript modules.
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { pathToFileURL } from "node:url";

import { CommandError, runCommand } from "./lib/command.mjs";
import { findHermesErrors, HAS_HERMES_COMPILER } from "./lib/hermes.mjs";
import { MOBILE_DIRECTORY } from "./lib/paths.mjs";

const SOURCE_DIRECTORY = path.join(MOBILE_DIRECTORY, "src");
const LIBRARY_NAMES = ["chrono-node", "linkify-it"];
const INVALID_LITERAL = String.raw`/\p{NoSuchProperty}/u`;

/** Parsing these must execute every `RegExp(` in the app's source. */
const SAMPLE_MESSAGES = [
  "**Send** it by Friday 5pm EST, or 3-5 March 2027 at 10:00 - 11:00, or in 2 days",
  "See example.com/a, https://ann@example.com:8000/(a), mailto:ann@example.com or ann@example.com",
  "A line that is too long for a title ".repeat(5),
];

/** Runs the parser that reaches the markdown, link, date and title modules. */
async function parseSampleMessages() {
  const modulePath = path.join(SOURCE_DIRECTORY, "features/tasks/parsing/parseTaskFields.ts");
  const { parseTaskFields } = await import(pathToFileURL(modulePath).href);
  const context = {
    writtenAt: new Date(),
    isDayFirst: true,
    getName: String,
    canBeAssigned: Boolean,
  };
  for (const message of SAMPLE_MESSAGES) parseTaskFields(message, context);
}

/**
 * Returns the stack frame and the literal of every regular expression that `action` constructs.
 * @param {() => Promise<void>} action
 */
async function recordRegExps(action) {
  /** @type {{ frame: string, literal: string }[]} */
  const records = [];
  const OriginalRegExp = RegExp;
  /** @param {RegExp} regExp */
  function recordRegExp(regExp) {
    // The frames are the message, this function, the proxy's trap and its caller.
    records.push({ frame: new Error().stack?.split("\n")[3] ?? "", literal: String(regExp) });
    return regExp;
  }
  globalThis.RegExp = new Proxy(OriginalRegExp, {
    construct: (target, parameters) => recordRegExp(Reflect.construct(target, parameters)),
    apply: (target, _this, parameters) => recordRegExp(Reflect.construct(target, parameters)),
  });
  try {
    await action();
  } finally {
    globalThis.RegExp = OriginalRegExp;
  }
  return records;
}

/** Returns "path:line:" for each line of the app that constructs a regular expression. */
async function listCallSites() {
  const fileNames = await readdir(SOURCE_DIRECTORY, { recursive: true });
  const callSites = [];
  for (const fileName of fileNames.filter((name) => /(?<!\.test)\.tsx?$/.test(name))) {
    const lines = (await readFile(path.join(SOURCE_DIRECTORY, fileName), "utf8")).split("\n");
    for (const [index, line] of lines.entries()) {
      if (/\bRegExp\(/.test(line)) callSites.push(`${fileName}:${index + 1}:`);
    }
  }
  return callSites;
}

await runCommand(async () => {
  if (!HAS_HERMES_COMPILER) {
    console.log("Regular expressions were not checked: Hermes has no compiler for this platform.");
    return;
  }
  if (!(await findHermesErrors(`globalThis.regExp = ${INVALID_LITERAL};`))) {
    throw new CommandError(
      `The Hermes compiler accepted ${INVALID_LITERAL}, so it checks nothing.`,
    );
  }

  const callers = [...(await listCallSites()), ...LIBRARY_NAMES];
  const records = await recordRegExps(parseSampleMessages);
  const missedCallers = callers.filter(
    (caller) => !records.some(({ frame }) => frame.includes(caller)),
  );
  if (missedCallers.length > 0) {
    throw new CommandError(
      `parseSampleMessages in check-regexps.mjs does not reach RegExp in ${missedCallers.join(", ")}`,
    );
  }

  const appRecords = records.filter(({ frame }) =>
    callers.some((caller) => frame.includes(caller)),
  );
  const literals = [...new Set(appRecords.map(({ literal }) => literal))];
  const errors = await findHermesErrors(`globalThis.regExps = [\n${literals.join(",\n")}\n];`);
  if (errors) throw new CommandError(errors);
  console.log(`Hermes compiled ${literals.length} regular expressions that are built at run time`);
});
