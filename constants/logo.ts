/** The mark, two ports joined by a cable, as SVG paths in a square of `size` units. */
export const LOGO = {
  size: 100,
  sourcePortPath: 'M18 19h26v17h-6v6H24v-6h-6z',
  destinationPortPath: 'M82 81H56V64h6v-6h14v6h6z',
  cablePath: 'M31 41v1a8 8 0 0 0 8 8h22a8 8 0 0 1 8 8v1',
  cableWidth: 6,
} as const;
