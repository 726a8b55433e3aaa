export const cameraColors = {
  ground: '#0A0920',
  /** The ground where it covers the preview. */
  bar: 'rgba(10,9,32,0.86)',
} as const;
