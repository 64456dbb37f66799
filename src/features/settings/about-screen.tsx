import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DimensionLine } from '@/components/dimension-line';
import { Icon } from '@/components/icon';
import { EmptyDashboardIllustration } from '@/components/illustrations/empty-dashboard-illustration';
import { ListSection } from '@/components/list/list-section';
import { Text } from '@/components/text';
import { CARD_PADDING } from '@/theme/metrics';

import packageJson from '../../../package.json';
import { PRIVACY_STATEMENT } from './privacy-statement';
import { SettingsLayout } from './settings-layout';

export function AboutScreen(): ReactElement {
  return (
    <SettingsLayout title="About">
      <View style={styles.header}>
        <EmptyDashboardIllustration width={130} />
        <Text role="heading" variant="largeTitle">
          Units
        </Text>
        <View style={styles.version}>
          <DimensionLine>
            <Text variant="label" color="textMuted">
              Version {packageJson.version}
            </Text>
          </DimensionLine>
        </View>
      </View>
      <ListSection title="Privacy">
        {PRIVACY_STATEMENT.map(({ icon, title, text }) => (
          <View key={title} accessible style={styles.paragraph}>
            <View style={styles.icon}>
              <Icon icon={icon} color="accent" />
            </View>
            <View style={styles.texts}>
              <Text variant="bodyMedium">{title}</Text>
              <Text color="textMuted">{text}</Text>
            </View>
          </View>
        ))}
      </ListSection>
      <Text variant="caption" color="textMuted" style={styles.footnote}>
        Imperial and US units use their exact legal definitions. Projections are straight-line
        estimates, not medical advice.
      </Text>
    </SettingsLayout>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: 2 },
  version: { minWidth: 220 },
  paragraph: { flexDirection: 'row', gap: 12, padding: CARD_PADDING },
  icon: { paddingTop: 1 },
  texts: { flex: 1, gap: 4 },
  footnote: { marginHorizontal: CARD_PADDING, textAlign: 'center' },
});
