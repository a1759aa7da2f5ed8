import { setTimeout as sleep } from "node:timers/promises";
import { Installation } from "../driver/installation";
import { serve } from "../web/serve";
import { ACTIVITIES } from "./activities";
import { damageIn } from "./audit";

/** Kills one installation again and again, and reads its storage after each restart. */
async function main(kills: number): Promise<void> {
  const server = await serve();
  const installation = new Installation(server.url);
  let running = await installation.launch();
  let failures = 0;

  for (let round = 0; round < kills; round++) {
    const [name, prepare] = ACTIVITIES[round % ACTIVITIES.length]!;
    const bystanders = (await running.app.disk()).cases;
    const activity = await prepare(running.app, `Round ${round + 1}.`);
    const delay = Math.round(Math.random() * activity.window);
    // It fails once the browser is gone.
    activity.begin().catch(() => {});
    await sleep(delay);
    const killedAt = Date.now();
    await running.kill();

    running = await installation.launch();
    const disk = await running.app.disk();
    const { summary, lost } = activity.judge(disk, killedAt);
    const damage = [
      ...damageIn(disk),
      ...bystanders
        .filter(({ id }) => !disk.cases.some((row) => row.id === id))
        .map(({ label }) => `${label} is gone`),
    ];
    const failed = lost || damage.length > 0;
    failures += Number(failed);
    console.log(
      `${failed ? "FAIL" : "ok  "} ${name}, killed at ${delay} ms: ${[summary, ...damage].join("; ")}`,
    );
  }

  await running.kill();
  installation.remove();
  server.stop();
  console.log(`${kills} kills, ${failures} with loss or damage`);
  process.exitCode = Number(failures > 0);
}

void main(Number(process.argv[2] ?? 20));
