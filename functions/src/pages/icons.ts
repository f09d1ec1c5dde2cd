import { html, type SafeHtml } from '../core/html';

/** From Material Design Icons (Apache 2.0), which the app also uses. */
const ICON_PATHS = {
  tick: 'M23 12l-2.44-2.78.34-3.68-3.61-.82-1.89-3.18L12 3 8.6 1.54 6.71 4.72l-3.61.81.34 3.68L1 12l2.44 2.78-.34 3.69 3.61.82 1.89 3.18L12 21l3.4 1.46 1.89-3.18 3.61-.82-.34-3.68L23 12m-13 5l-4-4 1.41-1.41L10 14.17l6.59-6.59L18 9l-8 8z',
  warning: 'M13 14h-2V9h2m0 9h-2v-2h2M1 21h22L12 2 1 21z',
  cross:
    'M12 2c5.53 0 10 4.47 10 10s-4.47 10-10 10S2 17.53 2 12 6.47 2 12 2m3.59 5L12 10.59 8.41 7 7 8.41 10.59 12 7 15.59 8.41 17 12 13.41 15.59 17 17 15.59 13.41 12 17 8.41 15.59 7z',
  shield:
    'M21 11c0 5.55-3.84 10.74-9 12-5.16-1.26-9-6.45-9-12V5l9-4 9 4v6m-9 10c3.75-1 7-5.46 7-9.78V6.3l-7-3.12L5 6.3v4.92C5 15.54 8.25 20 12 21z',
  person:
    'M12 4a4 4 0 0 1 4 4 4 4 0 0 1-4 4 4 4 0 0 1-4-4 4 4 0 0 1 4-4m0 10c4.42 0 8 1.79 8 4v2H4v-2c0-2.21 3.58-4 8-4z',
  information:
    'M13 9h-2V7h2m0 10h-2v-6h2m-1-9A10 10 0 0 0 2 12a10 10 0 0 0 10 10 10 10 0 0 0 10-10A10 10 0 0 0 12 2z',
};

export type IconName = keyof typeof ICON_PATHS;

export function renderIcon(name: IconName): SafeHtml {
  return html`<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${ICON_PATHS[name]}" /></svg>`;
}

/** Defines an icon once, for a list that repeats it with `<use href="#name">`. */
export function renderIconDefinition(name: IconName): SafeHtml {
  return html`<svg hidden>
    <symbol id="${name}" viewBox="0 0 24 24"><path d="${ICON_PATHS[name]}" /></symbol>
  </svg>`;
}
