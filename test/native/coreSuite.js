import { mkdtempSync, rmSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import { after } from "node:test";
import { portContract } from "../port/contract/index.js";
import { coreCases } from "./coreCases.js";
import { createCorePort } from "./corePort.js";
import { BUILDERS, CoreProcess } from "./coreProcess.js";
import { streamCases } from "./streamCases.js";

/** Compiles one language's core, and holds the app's port on top of it to every case. */
export async function coreSuite(language, toAnnexB) {
  const folder = mkdtempSync(path.join(os.tmpdir(), "mac-viewer-"));
  process.on("exit", () => rmSync(folder, { recursive: true }));
  const core = new CoreProcess(await BUILDERS[language](folder), folder);
  after(() => core.close());
  const port = createCorePort(core, toAnnexB);

  const gather = (flow, first, count) => {
    const bytes = flow.native.gathered(first, count);
    const startsUnit = flow.gather[first * 3 + 2] > 0;
    return startsUnit ? toAnnexB(bytes) : bytes;
  };
  portContract(language, () => port, gather);
  coreCases(language, { core, port });
  streamCases(language, port);
}
