import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { androidChecks } from "./android";
import { iosChecks } from "./ios";
import { generateProject } from "./project";
import { watermelonChecks } from "./watermelon";

const checks = { ...androidChecks, ...iosChecks, ...watermelonChecks };

async function main(): Promise<void> {
  const scratch = mkdtempSync(join(tmpdir(), "acetate-native-"));
  try {
    const project = generateProject(scratch);
    for (const [claim, check] of Object.entries(checks)) {
      try {
        await check(project);
        console.log(`ok    ${claim}`);
      } catch (error) {
        console.log(`FAIL  ${claim}\n      ${(error as Error).message}`);
        process.exitCode = 1;
      }
    }
  } finally {
    rmSync(scratch, { recursive: true });
  }
}

void main();
