import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import ts from "typescript";
import { GLOSSARY, searchGlossary } from "../../src/ceph/glossary";
import { MAIN_MEASUREMENTS } from "../../src/ceph/measure/catalogue";

const JUDGING =
  /diagnos|\btreat|therap|abnormal|\bnormal\b|\bclass (I+|[123])\b|malocclusion|recommend|\bextract(ion|ing)\b|surg(ery|ical)|(pro|retro)gnath|(pro|re)trusi|deficien|excessive|dysplas|patholog|\bsevere|appliance|braces|headgear|prognos|unfavou?rable/i;

/** Every string, template and piece of JSX text in a source or JSON file. */
function textsIn(path) {
  const texts = [];
  const visit = (node) => {
    if (ts.isStringLiteralLike(node) || ts.isTemplateLiteralToken(node) || ts.isJsxText(node))
      texts.push(node.text);
    ts.forEachChild(node, visit);
  };
  visit(ts.createSourceFile(path, readFileSync(path, "utf8"), ts.ScriptTarget.Latest));
  return texts;
}

test("no bundled text diagnoses or speaks of treatment", () => {
  const texts = readdirSync("src", { recursive: true })
    .filter((file) => /\.(tsx?|json)$/.test(file) && !file.endsWith("image.json"))
    .flatMap((file) => textsIn(join("src", file)));
  expect(texts).toEqual(
    expect.arrayContaining([GLOSSARY.S.tip, "No cases yet", "Deviation polygon"]),
  );
  expect(texts.filter((text) => JUDGING.test(text))).toEqual([]);
  expect("suggests a skeletal Class II pattern").toMatch(JUDGING);
});

test("each of the 28 has notes of its own", () => {
  expect(new Set(MAIN_MEASUREMENTS.flatMap(({ note, slipNote }) => [note, slipNote])).size).toBe(
    56,
  );
});

test("the glossary is searched by code or name in any case, with an exact code first", () => {
  expect(searchGlossary("")).toHaveLength(24);
  expect(searchGlossary(" NASION ")).toEqual(["N"]);
  expect(searchGlossary("go")[0]).toBe("Go");
  expect(searchGlossary("apex")).toEqual(["U1A", "L1A"]);
});
