import { markup } from '../template';

// Preview: a sheet of paper on a tablet, and a single column on a phone.
export const SCREEN_STYLES = markup`
  @media screen {
    :root { --small-size: 0.88rem; font-size: 14px; background: var(--backdrop); }
    body { padding: 24px; }
    main {
      max-width: 816px; margin: 0 auto; padding: 40px; border-radius: 6px;
      background: var(--paper); box-shadow: 0 2px 16px rgba(35, 36, 27, 0.14);
    }
  }

  @media screen and (max-width: 719px) {
    :root { font-size: 15px; background: var(--paper); }
    body { padding: 0; }
    main { padding: 20px 16px 32px; box-shadow: none; }
    h1 { font-size: 1.7rem; }
    section { margin-top: 1.5rem; }
    header, .emergency { flex-direction: column; align-items: stretch; }
    .trip-line span { display: block; }
    .trip-line span + span::before { content: none; }
    .metadata { text-align: left; }
    .emergency-contacts { flex-direction: column; }

    .entry-row, .card .entry-row { flex-wrap: wrap; padding: 0.6rem 0; }
    .entry .entry-label { width: 100%; color: var(--green); }
    .entry .entry-aside { width: 100%; margin-top: 0.2rem; }
    .avatar { width: 3.8rem; height: 3.8rem; }
    .notice { padding: 0.5rem 0.8rem; }
    .permission-fields { grid-template-columns: 1fr; }
    .permission-field { display: grid; }

    .card { margin-top: 0.9rem; padding-left: 0; overflow: hidden; }
    .card .section-heading {
      float: none; width: auto; margin: -0.15rem -0.8rem 0; padding: 0.5rem 0.8rem;
      background: var(--tint);
    }
    .card .notice { margin-bottom: 0.65rem; }

    .task { flex-wrap: wrap; padding: 0.5rem 0.9rem; }
    .task-time { min-width: 0; }
    .task-time:empty { display: none; }
    .task-pet { flex: 1; }
    .task-name, .dose-blanks { flex: 0 0 100%; padding-left: 1.75rem; }
    .dose-blanks { margin-top: 0.3rem; }
    .log-row span { padding-left: 0.6rem; }
    .log-row span:last-child { flex: 1.3; }
  }
`;
