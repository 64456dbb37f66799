import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_RADIUS } from '@/theme/metrics';

import { SectionLabel } from '../section-label';
import { Surface, SURFACE_BORDER_WIDTH } from '../surface';
import { ListSeparator } from './list-separator';

type ListSectionProps = { title?: string; children: ReactNode };

/** Draws its children as rows of one surface, with a separator between each two. */
export function ListSection({ title, children }: ListSectionProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title !== undefined && <SectionLabel>{title}</SectionLabel>}
      <Surface>
        <View style={styles.clip}>
          {rows.map((row, rowIndex) => (
            <Fragment key={row.key}>
              {rowIndex > 0 && <ListSeparator />}
              {row}
            </Fragment>
          ))}
        </View>
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { borderRadius: CARD_RADIUS - SURFACE_BORDER_WIDTH, overflow: 'hidden' },
});
