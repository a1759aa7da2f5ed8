import type { Driver } from ".";
import type { Point } from "../../src/ceph/geometry";

/** The grey that the screen really shows at each point of the page, once the film has loaded. */
export async function greysAt(app: Driver, points: Point[]): Promise<number[]> {
  await app
    .part("film")
    .locator("img")
    .evaluate((image: HTMLImageElement) => image.decode());
  const shot = await app.page.screenshot({ scale: "css" });
  return app.page.evaluate(
    async ([base64, spots]) => {
      const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
      await image.decode();
      const canvas = new OffscreenCanvas(image.width, image.height).getContext("2d")!;
      canvas.drawImage(image, 0, 0);
      return spots.map(({ x, y }) => canvas.getImageData(x, y, 1, 1).data[0]!);
    },
    [shot.toString("base64"), points] as const,
  );
}
