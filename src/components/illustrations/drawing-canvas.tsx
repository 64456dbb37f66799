import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { CategoryId } from '@/domain/units/category-id';
import { useTheme } from '@/theme/use-theme';

import type { Drawing } from './drawing';
import { getPaints } from './get-paints';

/** The coordinate space of a drawing, and its default stroke width in that space. */
type Viewport = { width: number; height: number; strokeWidth: number };

export const TOOL_VIEWPORT: Viewport = { width: 64, height: 64, strokeWidth: 1.5 };

type DrawingCanvasProps = {
  drawing: Drawing;
  viewport: Viewport;
  color: CategoryId;
  width: number;
  /** SVG elements behind the drawing. */
  children?: ReactNode;
};

export function DrawingCanvas({
  drawing,
  viewport,
  color,
  width,
  children,
}: DrawingCanvasProps): ReactElement {
  const theme = useTheme();
  const paints = getPaints(theme, color);

  // View maps aria-hidden to each platform's accessibility props; Svg does not.
  return (
    <View aria-hidden style={styles.container}>
      <Svg
        width={width}
        height={Math.round((width * viewport.height) / viewport.width)}
        viewBox={`0 0 ${viewport.width} ${viewport.height}`}
        fill="none"
        stroke={theme.colors.text}
        strokeWidth={viewport.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {children}
        {drawing.map(({ paint, path, ...overrides }, layerIndex) => (
          <Path key={layerIndex} d={path} {...paints[paint]} {...overrides} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
});
