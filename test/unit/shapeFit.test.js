import { fitShapeModel } from "../../dev/shapeModel/fit";
import { mapLandmarks, turned } from "../../dev/shapeModel/scenarios";
import { seededRandom } from "../../dev/statistics";
import { mean } from "../../src/assets/shapeModel.json";
import { add, distance, times } from "../../src/ceph/geometry";
import { bundledModel } from "../../src/ceph/shape/bundledModel";
import { listPlaced, locate, matchHead } from "../../src/ceph/shape/match";
import { ShapeModel } from "../../src/ceph/shape/model";
import { precisionWithout } from "../../src/ceph/shape/precision";

const withChinAhead = (length, size) =>
  mapLandmarks((code) => {
    const x = ["Pog", "Gn", "Me"].includes(code) ? length : 0;
    return times(add(mean[code], { x, y: 0 }), size);
  });

test("a fit learns which points move together, whatever the heads' size and tilt", () => {
  const random = seededRandom(123456789);
  const heads = Array.from({ length: 30 }, () =>
    turned(withChinAhead(0.4 * (random() - 0.5), 300 + 500 * random()), random() - 0.5),
  );
  const model = new ShapeModel({ ...fitShapeModel(heads), threshold: 4 });

  const { Me, ...rest } = withChinAhead(0.15, 100);
  expect(distance(locate("Me", matchHead(rest, model), model).point, Me)).toBeLessThan(1);
});

test("leaving a landmark out of a precision equals inverting without it", () => {
  const model = bundledModel();
  const placed = listPlaced(mean).slice(0, 8);
  const expected = model.precisionOf(placed.filter((_, i) => i !== 3));
  expect(precisionWithout(model.precisionOf(placed), 3)).toEqual(
    expected.map((row) => row.map((value) => expect.closeTo(value, 3))),
  );
});
