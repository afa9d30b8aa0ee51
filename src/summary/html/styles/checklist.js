import { markup } from '../template';

export const CHECKLIST_STYLES = markup`
  .panel { margin-top: 1rem; border: 1px solid var(--outline); border-radius: 0.7rem; }
  .panel > * { padding: 0.32rem 0.9rem; }
  .panel > * + * { border-top: 1px solid var(--divider); }
  .panel > :last-child { border-radius: 0 0 0.65rem 0.65rem; }
  .panel-heading {
    display: flex; flex-wrap: wrap; justify-content: space-between; align-items: baseline; gap: 0 1rem;
    padding: 0.4rem 0.9rem; border-radius: 0.65rem 0.65rem 0 0;
    background: var(--green-tint); color: var(--green);
  }
  .day-notice { background: var(--blue-tint); color: var(--blue); }
  .group-heading { background: var(--neutral-tint); color: var(--heading); }
  .group-heading.uncovered { background: var(--amber-tint); color: var(--amber); }
  .uncovered::before {
    content: '!'; display: inline-block; width: 1.25em; border-radius: 50%;
    background: var(--amber); color: var(--paper); font-weight: bold; line-height: 1.25; text-align: center;
  }

  .task { display: flex; align-items: baseline; gap: 0 0.7rem; }
  .checkbox {
    flex: none; align-self: flex-start; width: 1.05rem; height: 1.05rem; margin-top: 0.15rem;
    border: 1px solid var(--text); border-radius: 0.22rem;
  }
  .task-time { flex: none; min-width: 4.6rem; }
  .task-pet { flex: none; width: 6.2rem; }
  .task-name { flex: 1; }
  .task:not(.dose) .task-name b { font-weight: normal; }
  .task:not(.dose) .reminder { color: var(--secondary); }
  .dose-blanks { flex: none; }

  .log-row { display: flex; min-height: 2.1rem; padding: 0; }
  .log-row span { flex: 1; padding: 0.4rem 0 0 0.9rem; }
  .log-row span + span { border-left: 1px solid var(--divider); }
  .log-row span:last-child { flex: 3; }
`;
