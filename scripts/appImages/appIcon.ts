// The mark is a poster of a sunset whose horizon is a Bézier curve being edited.
// Every image is drawn in a 1024 × 1024 view box, and the mark around the origin.

const PAGE = 'x="-235" y="-310" width="470" height="620" rx="52"';
const HORIZON = 'M-235 80C-150 0-50 10 0 110S150 220 235 140';
const HILL = `${HORIZON}V258A52 52 0 0 1 183 310H-183A52 52 0 0 1-235 258Z`;
const SUN = 'cx="78" cy="-128" r="96"';
const SPARKLE = 'M-128-250q9 45 54 54q-45 9-54 54q-9-45-54-54q45-9 54-54Z';
const HANDLE_LINE = 'M-66 -22L66 242';
const HANDLE_ENDS = '<circle cx="-66" cy="-22" r="25"/><circle cx="66" cy="242" r="25"/>';
const PATH_POINT = 'x="-35" y="75" width="70" height="70" rx="14" transform="rotate(-27 0 110)"';

const BACKGROUND = `
  <linearGradient id="background" x2="1" y2="1">
    <stop stop-color="#7459FF"/><stop offset="1" stop-color="#3D22CF"/>
  </linearGradient>
  <rect width="1024" height="1024" fill="url(#background)"/>`;

const COLOR_MARK = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#FF4F8B"/><stop offset="0.85" stop-color="#FF8F3F"/>
  </linearGradient>
  <filter id="shadow" x="-40%" y="-40%" width="180%" height="180%">
    <feDropShadow dy="16" stdDeviation="20" flood-color="#16085E" flood-opacity="0.35"/>
  </filter>
  <rect ${PAGE} transform="translate(-66 22) rotate(-10) scale(0.9)" fill="#E4DDFF"/>
  <g transform="translate(46 0) rotate(6)">
    <rect ${PAGE} fill="url(#sky)" filter="url(#shadow)"/>
    <g fill="#FFE99A"><circle ${SUN}/><path d="${SPARKLE}"/></g>
    <path d="${HILL}" fill="#24104F" stroke="#24104F" stroke-width="2"/>
    <path d="${HANDLE_LINE}" stroke="#FFFFFF" stroke-width="14"/>
    <g fill="#FFFFFF">${HANDLE_ENDS}</g>
    <rect ${PATH_POINT} fill="#5136E8" stroke="#FFFFFF" stroke-width="16"/>
  </g>`;

/** Android tints a themed icon by its alpha, so the details are holes in the page. */
const MONOCHROME_MARK = `
  <mask id="details">
    <rect ${PAGE} fill="#FFFFFF"/>
    <circle ${SUN}/><path d="${SPARKLE}"/>
    <g stroke="#000000" stroke-width="18">
      <path d="${HANDLE_LINE}${HORIZON}" fill="none" stroke-linecap="square"/>
      ${HANDLE_ENDS}<rect ${PATH_POINT}/>
    </g>
  </mask>
  <rect ${PAGE} transform="rotate(6)" mask="url(#details)"/>`;

/** Keeps the mark inside the circle of 66/108 of the width that every Android mask leaves visible. */
const ADAPTIVE_SCALE = 0.7;

function centerMark(mark: string, scale: number): string {
  return `<g transform="translate(512 512) scale(${scale})">${mark}</g>`;
}

function createSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${content}</svg>`;
}

export const ICON_SVGS_BY_NAME = {
  icon: createSvg(BACKGROUND + centerMark(COLOR_MARK, 1.08)),
  'adaptive-background': createSvg(BACKGROUND),
  'adaptive-foreground': createSvg(centerMark(COLOR_MARK, ADAPTIVE_SCALE)),
  'adaptive-monochrome': createSvg(centerMark(MONOCHROME_MARK, ADAPTIVE_SCALE)),
  splash: createSvg(centerMark(COLOR_MARK, 1.08)),
};
