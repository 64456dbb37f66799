/** A fill and stroke style. `getPaints` resolves each name to the theme's colors. */
export type PaintName =
  | 'outline'
  | 'detail'
  | 'wash'
  | 'tint'
  | 'brass'
  | 'paper'
  | 'backdrop'
  | 'ink'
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
