import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { FileIllustration } from '@/components/illustrations/file-illustration';
import { ActionBar } from '@/components/screen/action-bar';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { Text } from '@/components/text';
import { useIsShortWindow } from '@/components/use-window-layout';
import { PILL_RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

const APP_NAMES = [
  'Withings',
  'Garmin',
  'Renpho',
  'Fitbit',
  'MyFitnessPal',
  'Google Fit',
  'openScale',
  'Libra',
];

export function StartStep({ onPickFile }: { onPickFile: () => void }): ReactElement {
  const { colors } = useTheme();
  const isShortWindow = useIsShortWindow();
  return (
    <>
      <ScreenScrollView hasActionBar>
        <EmptyState
          illustration={<FileIllustration width={isShortWindow ? 150 : 260} />}
          title="Bring your history"
          message="Choose a CSV file from your spreadsheet or another app. You’ll see its readings before any are added."
        >
          <View
            accessible
            aria-label={`Reads exports from ${APP_NAMES.join(', ')}`}
            style={styles.appNames}
          >
            {APP_NAMES.map((appName) => (
              <View
                key={appName}
                style={[styles.appName, { backgroundColor: colors.surfaceSunken }]}
              >
                <Text variant="caption" color="textMuted">
                  {appName}
                </Text>
              </View>
            ))}
          </View>
        </EmptyState>
      </ScreenScrollView>
      <ActionBar>
        <Button label="Choose file" icon={FolderOpen} onPress={onPickFile} />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  appNames: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
    maxWidth: 280,
  },
  appName: { paddingHorizontal: 12, paddingVertical: 4, borderRadius: PILL_RADIUS },
});
