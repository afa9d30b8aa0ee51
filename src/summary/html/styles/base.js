import { markup } from '../template';

// The page as it is printed. Lengths are in rem, so the screen styles can scale all of it.
// Colour never carries meaning alone: each tint comes with words, a border or bold type.
export const BASE_STYLES = markup`
  html {
    --text: #23241b;
    --heading: #4b4c3b;
    --secondary: #5c5d4c;
    --primary: #6a6c51;
    --outline: #8e8f86;
    --divider: #e0e0e0;
    --paper: #ffffff;
    --neutral-tint: #f4f5f0;
    --backdrop: #e8e9e2;
    --green: #44603a;
    --green-tint: #f0f9e5;
    --blue: #2f5f73;
    --blue-tint: #e7f3f8;
    --amber: #7a5a08;
    --amber-tint: #fef0da;
    --red: #b00020;
    --red-tint: #fdeeee;
    --small-size: 9pt;
    color: var(--text);
    font: 10pt/1.36 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
    font-variant-ligatures: none;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: 100%;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  * { box-sizing: border-box; margin: 0; }
  h1, h2 { color: var(--heading); }
  h1 { font-size: 2.1rem; line-height: 1.15; letter-spacing: -0.01em; margin-bottom: 0.2rem; }
  h2 { font-size: 1.15rem; }
  h3 { font-size: 1.1rem; }
  a { color: inherit; font-weight: bold; text-decoration: none; }
  section { margin-top: 1rem; }
  .secondary { color: var(--secondary); }
  .secondary b { font-weight: normal; }
  .small { font-size: var(--small-size); }
  .paragraph { white-space: pre-wrap; }
  .phrase { display: inline-block; }
  .unbroken { break-inside: avoid; page-break-inside: avoid; }
  .blank { display: inline-block; width: 3.2rem; border-bottom: 1px solid var(--secondary); }

  header {
    display: flex; align-items: flex-end; gap: 0.4rem 2rem;
    padding-bottom: 0.8rem; border-bottom: 0.2rem solid var(--primary);
  }
  .trip { flex: 1; }
  .trip-line span + span::before { content: ' · '; }
  .metadata { flex: none; text-align: right; }

  .emergency {
    display: flex; align-items: center; gap: 0.5rem 2rem; margin-top: 0.9rem;
    padding: 0.65rem 1rem; border: 0.12rem solid var(--red); border-radius: 0.7rem;
  }
  .emergency h2 { flex: none; color: var(--red); font-size: 1rem; }
  .emergency-contacts { display: flex; flex: 1; flex-wrap: wrap; gap: 0.5rem 2rem; }

  .section-heading {
    display: flex; flex-wrap: wrap; align-items: baseline; gap: 0 0.7rem;
    padding-bottom: 0.25rem; border-bottom: 1px solid var(--outline);
  }
  .entry + .entry { border-top: 1px solid var(--divider); }
  .entry-row { display: flex; align-items: flex-start; gap: 0 1rem; padding: 0.4rem 0; }
  .entry-label { flex: none; width: 6.2rem; font-weight: bold; }
  .entry-body { flex: 1; }
  .entry-aside { flex: none; width: 15.5rem; }
  .headline .phrase:last-child { margin-right: 0.2rem; }
  .badge {
    display: inline-block; margin-left: 0.2rem; padding: 0 0.6rem; border-radius: 1rem;
    background: var(--amber-tint); color: var(--amber); font-weight: bold;
  }
  .notice {
    margin-top: 0.3rem; padding: 0.3rem 0.8rem; border-radius: 0.5rem;
    background: var(--blue-tint); color: var(--blue);
  }
  .closing-note { margin-top: 0.8rem; }

  /* The padding reserves room on the lead's page for the first lines of the long text. */
  .long-text-lead { padding-bottom: 5rem; }
  .long-text { margin-top: -5rem; padding-bottom: 0.4rem; }
  .long-text p + p { margin-top: 0.4rem; }

  .pets .entry + .entry { border-top: 0; }
  .pets .entry-body { align-self: center; }
  .pets .entry-title b { margin-right: 0.2rem; font-size: 1.2rem; }
  .avatar { flex: none; width: 4.8rem; height: 4.8rem; border-radius: 50%; object-fit: cover; fill: currentColor; }
  .avatar.amber { color: var(--amber); --tint: var(--amber-tint); }
  .avatar.blue { color: var(--blue); --tint: var(--blue-tint); }
  .avatar.green { color: var(--green); --tint: var(--green-tint); }
  .cutout { fill: var(--tint); }
  .line, .cutout-line { fill: none; stroke: currentColor; stroke-linecap: round; stroke-linejoin: round; }
  .cutout-line { stroke: var(--tint); }

  .permission { padding: 0.7rem 1rem; border: 1px solid var(--outline); border-radius: 0.7rem; }
  .permission-statement { margin: 0.2rem 0 0.5rem; }
  .permission-fields { display: grid; grid-template-columns: auto 1fr auto 1fr; align-items: baseline; gap: 0.3rem 1.2rem; }
  .permission-field { display: contents; }
  .permission-field .blank { width: auto; height: 1.8rem; }
  .signatures { display: flex; gap: 2rem; margin-top: 2.4rem; }
  .signatures p { flex: 1; padding-top: 0.2rem; border-top: 1px solid var(--text); }
  .signatures p:first-child { flex: 2.5; }
`;
