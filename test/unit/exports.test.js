import { parse } from "papaparse";
import { PRACTICE, sampleCase } from "../../dev/driver/samples";
import { csvHeader, csvRows } from "../../src/ceph/csv";
import { ALL_MEASUREMENTS } from "../../src/ceph/measure/catalogue";
import { reportHtml } from "../../src/ceph/report";
import { saveLibraryCsv } from "../../src/redux/exporting";
import { moved, without } from "../support/heads";
import { withSegment } from "../support/images";
import { run } from "../support/running";

const table = (text) => parse(text, { header: true, skipEmptyLines: true }).data;
const csv = (sample) => csvHeader() + csvRows([sampleCase(sample)]);

test("a CSV row has every reading and coordinate, bare negative numbers and empty gaps", () => {
  const text = csv({ points: without("Go") });
  const [row] = table(text);
  expect(Object.keys(row)).toHaveLength(8 + ALL_MEASUREMENTS.length + 48);
  expect(row).toMatchObject({
    "steiner.sna": "81.6",
    "wits.aoBoMm": "-0.7",
    "tweed.fma": "",
    "Go.x": "",
    "N.y": "706.5",
  });
  expect(text).toMatch(/^\ufeff"id",.*\r\n.*,-0\.7,,,.*\r\n$/);
});

test.each(['=1+1, "a/b" <i>', "+1", "-2+3", "@SUM(A1)", "007", "1E5", "3/4", "1234567890123456"])(
  "the label %s stays text in a spreadsheet",
  (label) => {
    expect(table(csv({ label }))[0].label).toBe(`'${label}`);
  },
);

test.each(["Zoë 患者 مريض", 'Smith, "Jo"; T1', "4711", "12 years"])(
  "the label %s is written as it is",
  (label) => {
    expect(table(csv({ label }))[0].label).toBe(label);
  },
);

test("no formula starts after a semicolon either", () => {
  expect(table(csv({ label: "a;=1+1;" }))[0].label).toBe("a;'=1+1;");
});

test("the CSV of all cases has a row for each, and reports its progress", async () => {
  const { repository, device } = await run();
  const sample = sampleCase();
  await repository.addCases({
    cases: Array.from({ length: 230 }, (_, index) => ({ ...sample, id: `c${index}` })),
  });
  const progress = [];
  await (await run(device)).dispatch(saveLibraryCsv("send", (done) => progress.push(done)));
  expect(new Set(table(device.sent[0].text).map(({ id }) => id)).size).toBe(230);
  expect(progress).toEqual([0, 100, 200, 230]);
}, 30_000);

test("a report keeps markup in a label as text, and names an unfinished case's gaps", () => {
  const page = reportHtml(
    sampleCase({ label: "</title><img src=x>", points: without("Go", "Me"), ruler: null }),
    null,
  );
  expect(page).not.toContain("<img");
  for (const text of [
    "&#60;img src=x&#62;",
    "Needs: Go, Me",
    "Not placed: Me, Go.",
    "Not calibrated",
    "film is missing",
    "Traced on",
  ])
    expect(page).toContain(text);
});

test("a report names a point whose placement is in doubt", () => {
  expect(reportHtml(sampleCase({ points: moved("A", 14) }), null)).toContain(
    "Check the placement of A.",
  );
  expect(reportHtml(sampleCase(), null)).not.toContain("Check");
});

test("a report leaves out the film's metadata", () => {
  const named = withSegment(
    withSegment(PRACTICE.bytes, 0xe1, Buffer.from("Exif\0\0Jo Smith")),
    0xfe,
    Buffer.from("Jo Smith"),
  );
  const [, base64] = /base64,([^"]+)"/.exec(reportHtml(sampleCase(), named));
  expect(Buffer.from(base64, "base64").equals(PRACTICE.bytes)).toBe(true);
});
