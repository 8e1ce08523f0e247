// Runs the server's tests after checking their prerequisites. Arguments go to pytest.
import { runCommand } from "./lib/command.mjs";
import { checkPostgres } from "./lib/database.mjs";
import { createPythonRunner } from "./lib/python.mjs";

await runCommand(async () => {
  const runPython = await createPythonRunner();
  await checkPostgres(runPython);
  const pytestArguments = ["-m", "pytest", ...process.argv.slice(2)];
  const { exitCode } = await runPython(pytestArguments, { stdio: "inherit", reject: false });
  process.exitCode = exitCode ?? 1;
});
