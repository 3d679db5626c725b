import { lightTheme as theme } from '../../theme/themes';
import { html } from './markup';

export const reportStyles = html`<style>
  @page {
    size: A4;
    margin: 16mm;
  }
  * {
    box-sizing: border-box;
    print-color-adjust: exact;
    -webkit-print-color-adjust: exact;
  }
  body {
    margin: 0;
    font:
      10pt/1.4 -apple-system,
      Roboto,
      sans-serif;
    font-variant-numeric: tabular-nums;
    color: ${theme.text};
    overflow-wrap: anywhere;
  }
  header {
    display: flex;
    justify-content: space-between;
    padding-bottom: 2mm;
    border-bottom: 2px solid ${theme.fill};
    font-weight: 700;
  }
  header b {
    color: ${theme.fill};
  }
  h1 {
    margin: 5mm 0 0;
    font-size: 20pt;
  }
  h2 {
    margin: 6mm 0 2mm;
    font-size: 11pt;
    color: ${theme.accent};
    break-after: avoid;
  }
  p {
    margin: 0;
  }
  dl {
    display: grid;
    grid-template-columns: repeat(4, 1fr);
    gap: 2mm;
    margin: 4mm 0 0;
  }
  dt,
  .muted {
    color: ${theme.muted};
  }
  dd {
    margin: 0;
    font-weight: 700;
  }
  .tally div {
    padding: 2mm 3mm;
    border: 1px solid ${theme.border};
    border-radius: 2mm;
  }
  .tally dd {
    font-size: 15pt;
  }
  .note {
    white-space: pre-wrap;
  }
  .good {
    color: ${theme.good};
    font-weight: 700;
  }
  .mistake {
    color: ${theme.error};
    font-weight: 700;
  }
  .chart {
    display: grid;
    grid-template-columns: 36mm 1fr;
    font-size: 9pt;
    break-inside: avoid;
  }
  .lane {
    position: relative;
    height: 5.5mm;
    margin-right: 2mm;
    border-bottom: 1px solid ${theme.border};
  }
  .lane > * {
    position: absolute;
  }
  .span {
    top: 1.4mm;
    height: 2.6mm;
    min-width: 1mm;
    border-radius: 1mm;
    background: ${theme.hazard};
  }
  .span.light {
    background: ${theme.fill};
  }
  .stretch {
    overflow: hidden;
    border-left: 1px solid ${theme.outline};
    background: ${theme.ground};
    text-indent: 1mm;
    white-space: nowrap;
  }
  .lane b {
    transform: translateX(-50%);
  }
  .axis {
    grid-column: 2;
    display: flex;
    justify-content: space-between;
  }
  ol {
    columns: 2;
    column-gap: 8mm;
    margin: 0;
    padding: 0;
    font-size: 9pt;
  }
  li {
    display: flex;
    gap: 3mm;
    padding: 0.6mm 0;
    border-bottom: 1px solid ${theme.border};
    break-inside: avoid;
  }
  .what {
    flex: 1;
  }
  footer {
    display: flex;
    gap: 16mm;
    padding-top: 20mm;
    break-inside: avoid;
  }
  footer p {
    flex: 1;
    padding-top: 1mm;
    border-top: 1px solid ${theme.text};
  }
</style>`;
