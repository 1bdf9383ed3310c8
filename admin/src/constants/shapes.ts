/** SVG paths of radius 1 around the origin, for the map's canvas and its legend. */
export const SHAPE_PATHS = {
  circle: 'M-1 0A1 1 0 0 0 1 0A1 1 0 0 0-1 0Z',
  ring: 'M-1 0A1 1 0 0 0 1 0A1 1 0 0 0-1 0ZM-.45 0A.45 .45 0 0 1 .45 0A.45 .45 0 0 1-.45 0Z',
  square: 'M-.85-.85H.85V.85H-.85Z',
  triangle: 'M0-1L1 .8H-1Z',
} as const;

export type Shape = keyof typeof SHAPE_PATHS;
