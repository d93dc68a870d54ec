#!/usr/bin/env node
// Behind every command. It and launcher/ use no package and no recent Node feature, because their
// job is to install both.
import { runCommand } from "./launcher/commands.js";
import { Stop } from "./launcher/programs.js";

runCommand(process.argv.slice(2)).catch((error) => {
  if (!(error instanceof Stop)) throw error;
  if (error.message) console.error(error.message);
  process.exitCode = error.status;
});
