import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { SectionLabel } from '@/components/section-label';
import { SelectableTile } from '@/components/selectable-tile';
import { Text } from '@/components/text';
import { BLANK_TEMPLATE, TEMPLATES, type Template } from '@/domain/dashboards/templates';
import { SCREEN_MARGIN } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { TemplatePreview } from './template-preview';

type TemplateCarouselProps = {
  selectedTemplate: Template;
  onSelect: (template: Template) => void;
};

/** A scroll view clips its content, so the tiles' shadows need room inside it. */
const SHADOW_MARGIN = 8;

export function TemplateCarousel({
  selectedTemplate,
  onSelect,
}: TemplateCarouselProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      <SectionLabel>Start with</SectionLabel>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.content}
      >
        {[BLANK_TEMPLATE, ...Object.values(TEMPLATES)].map((template) => (
          <SelectableTile
            key={template.name}
            label={template.name}
            hint={template.description}
            isSelected={template === selectedTemplate}
            selectedColor="accent"
            onPress={() => onSelect(template)}
            style={styles.tile}
          >
            <Text variant="heading">{template.name}</Text>
            {template === BLANK_TEMPLATE ? (
              <View style={[styles.blankPreview, { borderColor: colors.border }]}>
                <Icon icon={Plus} color="textMuted" />
              </View>
            ) : (
              <TemplatePreview template={template} />
            )}
          </SelectableTile>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -SCREEN_MARGIN, marginBottom: -SHADOW_MARGIN },
  content: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SHADOW_MARGIN },
  tile: { gap: 8, padding: 12, paddingTop: 10 },
  blankPreview: {
    flex: 1,
    minWidth: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: 7,
  },
});
