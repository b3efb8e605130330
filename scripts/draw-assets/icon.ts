import { LIGHT_PALETTE } from '../../src/model/palette';

const { ink, paper, pen } = LIGHT_PALETTE;
const TORN_EDGE = 'l-44 44 -44-44'.repeat(5);

/** A slip with a torn edge and a highlighted total. `scale` shrinks it into Android's safe zone. */
export function renderIcon({ scale, hasBackground }: { scale: number; hasBackground: boolean }) {
  return `<body style="margin:0;background:${hasBackground ? pen : 'transparent'}">
    <svg viewBox="0 0 1024 1024" style="display:block;scale:${scale}">
      <path d="M292 206h440v570${TORN_EDGE}z" fill="${paper}" stroke="${paper}" stroke-width="20" stroke-linejoin="round"/>
      <path d="M364 320h296M364 416h200M364 512h250" stroke="${pen}" stroke-width="36" stroke-linecap="round"/>
      <rect x="330" y="590" width="364" height="104" rx="12" fill="#FFDD70"/>
      <path d="M374 642h276" stroke="${ink}" stroke-width="40" stroke-linecap="round"/>
    </svg></body>`;
}
