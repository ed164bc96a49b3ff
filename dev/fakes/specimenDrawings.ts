/** What the fake cameras see. specimenPhotos.json holds each one as a JPEG. */
export const SPECIMEN_DRAWINGS = {
  idCard: `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 640 480">
      <rect width="640" height="480" fill="#39424e"/>
      <rect x="64" y="80" width="512" height="320" rx="24" fill="#eef3f8"/>
      <text x="96" y="144" font-family="sans-serif" font-size="40" font-weight="bold" fill="#27486f">SPECIMEN</text>
      <rect x="96" y="184" width="208" height="16" rx="8" fill="#9fb0c3"/>
      <rect x="96" y="224" width="256" height="16" rx="8" fill="#c5d0dc"/>
      <rect x="96" y="264" width="176" height="16" rx="8" fill="#c5d0dc"/>
      <rect x="96" y="344" width="288" height="16" rx="8" fill="#9fb0c3"/>
      <rect x="400" y="112" width="144" height="184" fill="#cfdceb"/>
      <circle cx="472" cy="184" r="36" fill="#7d90a8"/>
      <path d="M412 296a60 64 0 0 1 120 0z" fill="#7d90a8"/>
      <circle cx="516" cy="348" r="24" fill="#f0b90b"/>
    </svg>`,
  portrait: `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 480 640">
      <rect width="480" height="640" fill="#39424e"/>
      <ellipse cx="240" cy="272" rx="104" ry="128" fill="#cfdceb"/>
      <path d="M32 640a208 216 0 0 1 416 0z" fill="#cfdceb"/>
      <text x="240" y="576" text-anchor="middle" font-family="sans-serif" font-size="40" font-weight="bold" fill="#27486f">SPECIMEN</text>
    </svg>`,
};
