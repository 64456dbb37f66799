import ChartLine from 'lucide-react-native/icons/chart-line';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { ActionRow } from '@/components/list/action-row';
import { ListRow } from '@/components/list/list-row';
import { ListSection } from '@/components/list/list-section';
import { SectionLabel } from '@/components/section-label';
import { SegmentedControl, type SegmentOption } from '@/components/segmented-control';
import { Toggle } from '@/components/toggle';
import { formatCount } from '@/domain/numbers/format-count';
import type { Settings } from '@/domain/settings';
import { useLocale } from '@/hooks/use-locale';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { selectSettings, updateSettings } from '@/store/settings-slice';
import { useAppDispatch, useAppSelector } from '@/store/store-hooks';
import { selectTrackers } from '@/store/trackers-slice';

import { ArchiveSection } from './archive-section';
import { BackupSection } from './backup-section';
import { DecimalPlacesSection } from './decimal-places-section';
import { SettingsLayout } from './settings-layout';

const APPEARANCE_OPTIONS: SegmentOption<Settings['appearance']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const { openScreen } = useScreenNavigation();
  const settings = useAppSelector(selectSettings);
  const trackerCount = useAppSelector((state) => selectTrackers(state).length);

  return (
    <SettingsLayout title="Settings">
      <View>
        <SectionLabel>Appearance</SectionLabel>
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          selectedValue={settings.appearance}
          onChange={(appearance) => dispatch(updateSettings({ appearance }))}
        />
      </View>
      <DecimalPlacesSection />
      <ListSection title="Touch">
        <ListRow
          title="Haptics"
          subtitle="Ticks on the ruler and keys"
          leading={<Icon icon={Vibrate} color="accent" />}
          trailing={
            <Toggle
              label="Haptics"
              isOn={settings.isHapticsEnabled}
              onChange={(isHapticsEnabled) => dispatch(updateSettings({ isHapticsEnabled }))}
            />
          }
        />
      </ListSection>
      <ListSection title="Trackers">
        <ActionRow
          icon={ChartLine}
          title="All trackers"
          subtitle={trackerCount === 0 ? 'None yet' : formatCount(trackerCount, 'tracker', locale)}
          variant="link"
          onPress={() => openScreen('/settings/trackers')}
        />
        <ActionRow
          icon={FileSpreadsheet}
          title="Import CSV"
          subtitle="From another app or a spreadsheet"
          variant="link"
          onPress={() => openScreen('/csv-import')}
        />
      </ListSection>
      <BackupSection />
      <ArchiveSection />
      <ListSection>
        <ActionRow
          icon={ShieldCheck}
          title="About and privacy"
          variant="link"
          onPress={() => openScreen('/settings/about')}
        />
      </ListSection>
    </SettingsLayout>
  );
}
