import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SelectableTile } from '@/components/selectable-tile';
import { Text } from '@/components/text';
import type { Template } from '@/domain/dashboards/templates';

import { SymbolBadge } from './symbol-badge';
import { TemplatePreview } from './template-preview';

type TemplateRowProps = { template: Template; isSelected: boolean; onPress: () => void };

/** At the default text size. With less room, the preview wraps below the summary. */
const MIN_SUMMARY_WIDTH = 96;

export function TemplateRow({ template, isSelected, onPress }: TemplateRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <SelectableTile
      label={template.name}
      hint={template.description}
      isSelected={isSelected}
      selectedColor="accent"
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}>
        <SymbolBadge symbol={template.symbol} isSelected={isSelected} />
        <Text variant="heading" style={styles.name}>
          {template.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {template.description}
        </Text>
      </View>
      <TemplatePreview template={template} />
    </SelectableTile>
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', flexWrap: 'wrap', gap: 12, padding: 14 },
  summary: { flexGrow: 1, alignItems: 'flex-start' },
  name: { marginTop: 'auto', paddingTop: 8 },
});
