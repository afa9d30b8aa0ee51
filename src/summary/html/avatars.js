import { markup } from './template';

// Drawn on a 48 by 48 grid. The 'cutout' classes paint in the colour of the circle behind.
const AVATARS = {
  dog: {
    tone: 'amber',
    drawing: markup`
      <path d="M24 13c-5.5 0-8 3.5-8 9v6c0 5 3.5 8 8 8s8-3 8-8v-6c0-5.5-2.5-9-8-9z"/>
      <path d="M17.5 13.2C12 12.5 8.5 19 8.5 25c0 5 5.8 5.5 6.2-.5.2-4.5.2-8 2.8-11.3z"/>
      <path d="M30.5 13.2C36 12.5 39.5 19 39.5 25c0 5-5.8 5.5-6.2-.5-.2-4.5-.2-8-2.8-11.3z"/>
      <g class="cutout">
        <circle cx="20.3" cy="21.5" r="1.4"/><circle cx="27.7" cy="21.5" r="1.4"/>
        <ellipse cx="24" cy="29.5" rx="5.2" ry="4.5"/>
      </g>
      <ellipse cx="24" cy="27.8" rx="2.2" ry="1.5"/>
      <path class="line" d="M24 29v1.3m-2.6.8c1.2 1 2.6.3 2.6-.8 0 1.1 1.4 1.8 2.6.8"/>`,
  },
  cat: {
    tone: 'blue',
    drawing: markup`
      <path d="M13.5 11.5l7 5.3a14 14 0 0 1 7 0l7-5.3c1 3 1.2 6.5.5 9.5 3.5 8-2 14.5-11 14.5S9.5 29 13 21c-.7-3-.5-6.5.5-9.5z"/>
      <g class="cutout">
        <ellipse cx="19" cy="24.5" rx="1.6" ry="2.1"/><ellipse cx="29" cy="24.5" rx="1.6" ry="2.1"/>
        <path d="M22.2 27.8h3.6L24 30z"/>
      </g>
      <path class="cutout-line" d="M21.2 31.3c1.3 1 2.8.2 2.8-1.5 0 1.7 1.5 2.5 2.8 1.5"/>
      <path class="line" d="M13 27l-5-.8m5.5 3.8-4.7 1.5M35 27l5-.8M34.5 30l4.7 1.5"/>`,
  },
  bird: {
    tone: 'green',
    drawing: markup`
      <path d="M29 12c-4.5 0-6.5 3.5-7 7-1 3-7 3-13 1 1 8 6.5 13 14 13 8 0 12-5 12-12.5l5-2.5-5.3-1.7C34 13.7 31.8 12 29 12z"/>
      <circle class="cutout" cx="30" cy="17.3" r="1.3"/>
      <path class="cutout-line" d="M17 25.5c3.5 5 11 4 11.5-2"/>
      <path class="line" d="M22 32v5h2m2.5-5v5h2"/>`,
  },
  fish: {
    tone: 'blue',
    drawing: markup`
      <path d="M39 24c-2.5-4.5-6-7.2-10.5-7.5-1.5-2.5-4.5-3.5-7.5-3.3l1.5 4.3c-2.5 1-4.7 2.7-6.3 4.7L9 17l2 7-2 7 7.2-5.2c1.8 2.2 4.2 4 7 5L22.5 34c2.5 0 4.7-.8 6-2.5 4.5-.3 8-3 10.5-7.5z"/>
      <circle class="cutout" cx="33" cy="22.6" r="1.4"/>
      <path class="cutout-line" d="M28.8 19.8c-1.8 2.6-1.8 5.8 0 8.4"/>`,
  },
  reptile: {
    tone: 'green',
    drawing: markup`
      <path class="line" stroke-width="4.6" d="M29 16h-9a4.4 4.4 0 0 0 0 8.8h8.5a4.4 4.4 0 0 1 0 8.8H19"/>
      <path d="M19 31.3c-3.5 0-6-.6-8.5-2 1 4 4 6.6 8.5 6.6z"/>
      <ellipse cx="30.5" cy="15.5" rx="5" ry="3.8"/>
      <circle class="cutout" cx="31.5" cy="14.4" r="1"/>
      <path class="line" d="M35 16.5l3 .7 1.8-1m-1.8 1 1.2 1.7"/>`,
  },
  small_mammal: {
    tone: 'amber',
    drawing: markup`
      <ellipse cx="19" cy="16.5" rx="3.5" ry="8" transform="rotate(-10 19 16.5)"/>
      <ellipse cx="29" cy="16.5" rx="3.5" ry="8" transform="rotate(10 29 16.5)"/>
      <ellipse cx="24" cy="29.5" rx="10" ry="8.3"/>
      <g class="cutout">
        <circle cx="20" cy="28" r="1.3"/><circle cx="28" cy="28" r="1.3"/>
        <path d="M22.4 30.7h3.2L24 32.6z"/>
      </g>
      <path class="cutout-line" d="M18.3 12.5l1.2 7m10.2-7-1.2 7M21.8 34.2c1.2.4 2.2-.5 2.2-1.8 0 1.3 1 2.2 2.2 1.8"/>`,
  },
  other: {
    tone: 'green',
    drawing: markup`
      <ellipse cx="13.8" cy="23" rx="2.9" ry="3.7"/><ellipse cx="34.2" cy="23" rx="2.9" ry="3.7"/>
      <ellipse cx="20" cy="16.5" rx="3.1" ry="4.2"/><ellipse cx="28" cy="16.5" rx="3.1" ry="4.2"/>
      <path d="M24 23c-4 0-5 3.5-7.3 6-2.7 3.3-.2 7 3.3 6.3 3-.7 5-.7 8 0 3.5.7 6-3 3.3-6.3-2.3-2.5-3.3-6-7.3-6z"/>`,
  },
};

/** iOS loads no local files while it prints, so a photo is inlined as base64. */
export const renderAvatar = ({ species, photo }) => {
  if (photo) {
    return markup`<img class="avatar" alt="" src="data:image/jpeg;base64,${photo}">`;
  }
  const { tone, drawing } = AVATARS[species];
  return markup`
    <svg class="avatar ${tone}" viewBox="0 0 48 48" aria-hidden="true">
      <circle class="cutout" cx="24" cy="24" r="24"/>${drawing}
    </svg>`;
};
