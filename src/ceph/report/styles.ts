import { html } from "./markup";

/** A sheet is at most 190 × 259 mm: what A4 and Letter share inside a 10 mm margin. */
export const REPORT_STYLES = html`<style>
  @page {
    margin: 10mm;
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    font:
      8pt/1.3 Inter,
      -apple-system,
      Roboto,
      "Segoe UI",
      Arial,
      sans-serif;
    color: #111;
    background: #fff;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  section {
    max-width: 190mm;
    margin: 0 auto;
  }
  section + section {
    break-before: page;
    page-break-before: always;
  }
  header {
    border-bottom: 1.2pt solid #111;
    padding-bottom: 2mm;
    margin-bottom: 3mm;
  }
  h1 {
    font-size: 14pt;
    line-height: 1.2;
    overflow-wrap: anywhere;
  }
  h2 {
    font-size: 8.5pt;
    margin: 2.5mm 0 0.5mm;
  }
  p {
    overflow-wrap: anywhere;
  }
  .quiet,
  footer {
    color: #444;
  }
  .columns {
    display: flex;
    gap: 5mm;
    align-items: flex-start;
  }
  .columns > * {
    flex: 1;
    min-width: 0;
  }
  svg {
    display: block;
    width: 100%;
  }
  .columns > .figure {
    flex: 0 0 128mm;
    margin-bottom: 2mm;
  }
  .facts svg {
    max-height: 55mm;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    margin-bottom: 2.5mm;
    font-variant-numeric: tabular-nums;
    break-inside: avoid;
  }
  th,
  td {
    padding: 0.35mm 0 0.35mm 1.5mm;
    text-align: right;
    vertical-align: top;
    border-bottom: 0.4pt solid #bbb;
  }
  th {
    border-bottom: 0.8pt solid #111;
  }
  th:first-child,
  td:first-child {
    text-align: left;
    padding-left: 0;
  }
  .readings {
    table-layout: fixed;
  }
  .readings th:first-child {
    width: 38%;
  }
  .readings th:nth-child(3) {
    width: 25%;
  }
  .dense {
    margin-top: 2mm;
    font-size: 7pt;
  }

  .flagged {
    font-weight: 700;
  }
  .gap {
    font-style: italic;
    font-size: 7pt;
    color: #444;
  }
  footer {
    font-size: 7pt;
    border-top: 0.4pt solid #111;
    padding-top: 1.5mm;
    margin-top: 2mm;
  }
</style>`;
