/** @jsxImportSource hono/jsx */
import type { FC } from 'hono/jsx';

const ICON_PATHS = {
  alert: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18M12 7.5v5.5M12 16.4v.2',
  back: 'M15 5l-7 7 7 7',
  bag: 'M5.5 8h13l1 12h-15zM9 11V7a3 3 0 0 1 6 0v4',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  clock: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18M12 7v5l3.5 2',
  close: 'M6 6l12 12M18 6L6 18',
  forward: 'M9.5 6l6 6-6 6',
  gift: 'M4 8h16v4H4zM5.5 12v8h13v-8M12 8v12M12 8C7 8 6.5 3.5 9 3.5c2 0 3 4.5 3 4.5s1-4.5 3-4.5C17.5 3.5 17 8 12 8',
  heart: 'M12 20C6 16 3.5 12.7 3.5 9.3a4.5 4.5 0 0 1 8.5-2 4.5 4.5 0 0 1 8.5 2C20.5 12.7 18 16 12 20',
  minus: 'M6 12h12',
  muted: 'M4 9.5h3.5L12 5.5v13l-4.5-4H4zM16 9.5l5 5M21 9.5l-5 5',
  people:
    'M9 5a3.5 3.5 0 1 0 0 7 3.5 3.5 0 0 0 0-7M2.5 20c.5-6.5 12.5-6.5 13 0M15.5 5.3a3.5 3.5 0 0 1 0 6.4M18 15.5c2 .8 3.3 2.3 3.5 4.5',
  person: 'M12 4a4 4 0 1 0 0 8 4 4 0 0 0 0-8M4.5 20.5c.8-7.3 14.2-7.3 15 0',
  play: 'M8 5.5v13L19 12z',
  plus: 'M6 12h12M12 6v12',
  search: 'M11 4a7 7 0 1 0 0 14 7 7 0 0 0 0-14M16 16l4.5 4.5',
  send: 'M12 19V5M6 11l6-6 6 6',
  share: 'M12 15V3.5M8 7l4-3.5L16 7M8 11H5v9h14v-9h-3',
  sound: 'M4 9.5h3.5L12 5.5v13l-4.5-4H4zM15.5 9a4 4 0 0 1 0 6M18 6a8 8 0 0 1 0 12',
  store: 'M5 4h14l2 5a3 3 0 0 1-6 0 3 3 0 0 1-6 0 3 3 0 0 1-6 0zM5 12v8h14v-8M10 20v-4.5h4V20',
  video: 'M5 6h9a2 2 0 0 1 2 2v8a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V8a2 2 0 0 1 2-2M16 10.5l5-3v9l-5-3',
};

export type IconName = keyof typeof ICON_PATHS;

export const Icon: FC<{ name: IconName }> = ({ name }) => (
  <svg class={`icon icon-${name}`} viewBox="0 0 24 24" aria-hidden="true">
    <path d={ICON_PATHS[name]} />
  </svg>
);
