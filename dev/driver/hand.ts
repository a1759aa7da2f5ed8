import type { CDPSession } from "@playwright/test";
import { add, between, type Point } from "../../src/ceph/geometry";
import type { Finger } from "../../src/ceph/touches";

/** Real multi-touch, through Chromium's own input pipeline. Positions are in the page. */
export class Hand {
  private fingers = new Map<number, Finger>();

  constructor(private cdp: CDPSession) {}

  private async send(type: "touchStart" | "touchMove", changed: Finger[]): Promise<void> {
    for (const { id, x, y } of changed) this.fingers.set(id, { id, x, y });
    await this.cdp.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: [...this.fingers.values()],
    });
  }

  down(at: Point, id = 0): Promise<void> {
    return this.send("touchStart", [{ ...at, id }]);
  }

  /** Moves finger 0 to the first point, finger 1 to the second, and so on. */
  move(...points: Point[]): Promise<void> {
    return this.send(
      "touchMove",
      points.map((at, id) => ({ ...at, id })),
    );
  }

  async up(id = 0): Promise<void> {
    const touchPoints = [this.fingers.get(id)!];
    this.fingers.delete(id);
    await this.cdp.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints });
  }

  async cancel(): Promise<void> {
    this.fingers.clear();
    await this.cdp.send("Input.dispatchTouchEvent", { type: "touchCancel", touchPoints: [] });
  }

  /** Both halves are sent together, so that a busy computer can't stretch a tap into a hold. */
  async tap(at: Point): Promise<void> {
    await Promise.all([this.down(at), this.up()]);
  }

  /** One finger for each pair of points, all moving together. */
  async drag(paths: [Point, Point][], steps = 6): Promise<void> {
    for (const [id, [from]] of paths.entries()) await this.down(from, id);
    for (let step = 1; step <= steps; step++)
      await this.move(...paths.map(([from, to]) => between(from, to, step / steps)));
    for (const id of paths.keys()) await this.up(id);
  }

  pinch(about: Point, factor: number): Promise<void> {
    const reach = factor > 1 ? 60 / factor : 60;
    const at = (y: number): Point => add(about, { x: 0, y });
    return this.drag([
      [at(-reach), at(-reach * factor)],
      [at(reach), at(reach * factor)],
    ]);
  }
}
