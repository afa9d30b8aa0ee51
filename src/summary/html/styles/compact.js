import { markup } from '../template';

// A card's heading sits in a tinted column on its left, where it takes no height from the page.
export const COMPACT_STYLES = markup`
  .compact { font-size: 9.5pt; }
  .card {
    --heading-width: 8rem;
    --tint: var(--green-tint);
    margin-top: 0.65rem; padding-left: var(--heading-width);
    border: 1px solid var(--outline); border-radius: 0.7rem; background: var(--tint);
  }
  .card h2 { color: var(--green); font-size: 1rem; }
  .card.contacts { border: 0.12rem solid var(--red); --tint: var(--red-tint); }
  .card.contacts h2 { color: var(--red); }
  .card.contacts .card-body { min-height: 3.7rem; }
  .card.medications { --tint: var(--amber-tint); }
  .card.medications h2 { color: var(--amber); }
  .card-body { padding: 0.15rem 0.8rem; border-radius: 0 0.65rem 0.65rem 0; background: var(--paper); }
  .card .section-heading {
    float: left; width: calc(var(--heading-width) - 1rem); margin-left: calc(-1 * var(--heading-width));
    padding: 0.3rem 0 0; border: 0;
  }
  .card .entry-row { gap: 0 0.8rem; padding: 0.3rem 0; }
  .card .entry-label { width: 5.4rem; }
  .card .entry-aside { width: 14.5rem; }
  .card .avatar { width: 3.2rem; height: 3.2rem; }
  .card .notice { margin: 0.2rem 0 0.4rem; font-size: var(--small-size); }
  .compact .permission { margin-top: 0.65rem; }
`;
