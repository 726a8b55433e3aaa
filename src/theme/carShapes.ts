/** SVG geometry of a car from above, front at the top. Screens and PDFs draw the same shapes. */
export const CAR_TOP_VIEW = {
  width: 100,
  height: 190,
  body: 'M50 3C30 3 16 10 14 30L12 70V150C12 176 24 187 50 187S88 176 88 150V70L86 30C84 10 70 3 50 3Z',
  windows:
    'M23 63Q50 50 77 63L71 84Q50 77 29 84ZM30 142Q50 147 70 142L75 160Q50 170 25 160Z' +
    'M19 72L25 90V136L19 150ZM81 72L75 90V136L81 150Z',
  headlights: 'M22 19L33 12M78 19L67 12',
  wheelSize: { width: 13, height: 34, rx: 4 },
  wheels: {
    FL: { x: 0, y: 30 },
    FR: { x: 87, y: 30 },
    RL: { x: 0, y: 126 },
    RR: { x: 87, y: 126 },
  },
} as const;
