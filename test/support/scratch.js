import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

export const scratchFolder = mkdtempSync(join(tmpdir(), "tallybay-"));
process.on("exit", () => rmSync(scratchFolder, { recursive: true, force: true }));

export function scratchFile(name, content) {
  const path = join(mkdtempSync(join(scratchFolder, "file-")), name);
  writeFileSync(path, content);
  return path;
}
