#!/usr/bin/env node
// Behind every command. It and launcher/ use no package and no recent Node feature, because their
// job is to install both.
import { runCommand } from "./launcher/commands.js";
import { Stop } from "./launcher/programs.js";

// npm passes a signal on to its shell, which may die without passing it on to us.
if (process.env.npm_lifecycle_event) {
  const shell = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === shell) return;
    clearInterval(watch);
    process.kill(process.pid, "SIGTERM");
  }, 500).unref();
}

runCommand(process.argv.slice(2)).catch((error) => {
  if (!(error instanceof Stop)) throw error;
  if (error.message) console.error(error.message);
  process.exitCode = error.status;
});
