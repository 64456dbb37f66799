/** A "Shape" has a fill and a stroke, and a "Fill" has no stroke. `getPaints` gives the colors. */
export type PaintName =
  | 'outline'
  | 'thinOutline'
  | 'tintShape'
  | 'tintFill'
  | 'accentShape'
  | 'surfaceShape'
  | 'backgroundFill'
  | 'solidShape'
  | 'colorLine'
  | 'colorFill'
  | 'accentLine';

type Layer = {
  paint: PaintName;
  /** SVG path data. Shapes that share a paint are joined, since each layer is a native view. */
  path: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  fillOpacity?: number;
  transform?: string;
};

/** Layers from back to front. */
export type Drawing = readonly Layer[];

/** Sets the SVG `transform` of every layer. */
export function transformDrawing(transform: string, drawing: Drawing): Drawing {
  return drawing.map((layer) => ({ ...layer, transform }));
}
