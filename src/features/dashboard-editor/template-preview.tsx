import ChartLine from 'lucide-react-native/icons/chart-line';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { CategoryIllustration } from '@/components/illustrations/category-illustration';
import { TrackerIllustration } from '@/components/illustrations/tracker-illustration';
import { Text } from '@/components/text';
import { assignGridRows, computeCellSize } from '@/domain/dashboards/grid-layout';
import {
  describeTemplateCard,
  isTemplateTrackerCard,
  type TemplateCard,
} from '@/domain/dashboards/template-card';
import type { Template } from '@/domain/dashboards/templates';
import type { CategoryId } from '@/domain/units/category-id';
import { useLocale } from '@/hooks/use-locale';
import { getTintColor } from '@/theme/get-tint-color';
import { useTheme } from '@/theme/use-theme';

const COLUMN_WIDTH = 72;
const GAP = 4;
const PREVIEW_HEIGHT = 164;
const ILLUSTRATION_SIZE = 38;

function renderIllustration(card: TemplateCard, color: CategoryId): ReactNode {
  if (card.size !== 'large') {
    return isTemplateTrackerCard(card) && <Icon icon={ChartLine} size={13} color={color} />;
  }
  return isTemplateTrackerCard(card) ? (
    <TrackerIllustration trackerType={card.trackerType} color={color} size={ILLUSTRATION_SIZE} />
  ) : (
    <CategoryIllustration categoryId={color} size={ILLUSTRATION_SIZE} />
  );
}

/** A miniature of the dashboard that `template` makes. It ignores the font scale. */
export const TemplatePreview = memo(function TemplatePreview({
  template,
}: {
  template: Template;
}): ReactElement {
  const theme = useTheme();
  const { regionCode } = useLocale();
  const rowCount = assignGridRows(template.cards, 2).at(-1)?.endRowIndex ?? 1;
  const rowHeight = (PREVIEW_HEIGHT + GAP) / rowCount - GAP;
  return (
    <View style={styles.grid}>
      {template.cards.map((card) => {
        const { label, color } = describeTemplateCard(card, regionCode);
        const backgroundColor = getTintColor(theme, color);
        return (
          <View
            key={label}
            style={[
              styles.card,
              computeCellSize(card.size, { columnWidth: COLUMN_WIDTH, rowHeight, gap: GAP }),
              { backgroundColor },
            ]}
          >
            {renderIllustration(card, color)}
            <Text variant="control" color={color} allowFontScaling={false} style={styles.label}>
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: GAP,
    width: 2 * COLUMN_WIDTH + GAP,
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: 7,
  },
  label: { fontSize: 11, letterSpacing: -0.2 },
});
