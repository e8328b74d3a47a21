import { runDataCommand } from "../server/src/cli/dataCommand";
import { readConfig } from "../server/src/core/config";

// npm has moved to the project's root; files are named from where it was called.
await runDataCommand(
  readConfig(process.env).DATA_DIR,
  process.argv.slice(2),
  process.env.INIT_CWD,
);
