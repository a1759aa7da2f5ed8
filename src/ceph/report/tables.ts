import type { Comparison } from "../compare/comparison";
import { differenceText } from "../compare/differences";
import type { Analysis } from "../measure/catalogue";
import { readAll, type Reading, type Tracing } from "../measure/reading";
import { deviationTexts, fullName, normTexts, valueText } from "../measure/wording";
import { html, type Markup } from "./markup";

function readingRow(reading: Reading): Markup {
  const { name } = reading.measurement;
  if (reading.status !== "measured") {
    return html`<tr>
      <td>${name}</td>
      <td colspan="3" class="gap">${valueText(reading)}</td>
    </tr>`;
  }
  const deviations = deviationTexts(reading).map((text) => (reading.flagged ? `◆ ${text}` : text));
  return html`${reading.norms.map(
    (norm, index) =>
      html`<tr>
        <td>${name}${norm.sex && html` <span class="quiet">(${norm.sex})</span>`}</td>
        <td class="${reading.flagged && "flagged"}">${valueText(reading)}</td>
        <td>${normTexts({ ...reading, norms: [{ ...norm, sex: null }] })}</td>
        <td class="${reading.flagged && "flagged"}">${deviations[index]}</td>
      </tr>`,
  )}`;
}

export const analysisTable = (analysis: Analysis, tracing: Tracing): Markup =>
  html`<table class="readings">
    <tr>
      <th>${analysis.name}</th>
      <th>Value</th>
      <th>Norm</th>
      <th>Deviation</th>
    </tr>
    ${readAll(analysis.measurements, tracing).map(readingRow)}
  </table>`;

export const offsetTable = (offsets: Comparison["offsets"]): Markup =>
  html`<table class="dense">
    <tr>
      <th>Landmark</th>
      <th>This case lies</th>
    </tr>
    ${offsets.map(
      ({ code, text }) =>
        html`<tr>
          <td>${code}</td>
          <td>${text}</td>
        </tr>`,
    )}
  </table>`;

const valueCell = (reading: Reading): Markup =>
  html`<td class="${reading.status !== "measured" && "gap"}">${valueText(reading)}</td>`;

export const differenceTable = ({ differences, sameFilm }: Comparison): Markup =>
  html`<table class="dense">
    <tr>
      <th>Reading</th>
      <th>This case</th>
      <th>Other</th>
      <th>Diff.</th>
      ${sameFilm && html`<th>From</th>`}
    </tr>
    ${differences.map(
      (each) =>
        html`<tr>
          <td>${fullName(each.measurement)}</td>
          ${valueCell(each.mine)}${valueCell(each.theirs)}
          <td>${differenceText(each)}</td>
          ${sameFilm && html`<td>${each.cause}</td>`}
        </tr>`,
    )}
  </table>`;
