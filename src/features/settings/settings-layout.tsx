import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';

import { IconButton } from '@/components/icon-button';
import { HeaderTitle } from '@/components/screen/header-title';
import { Screen } from '@/components/screen/screen';
import { ScreenHeader } from '@/components/screen/screen-header';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';

type SettingsLayoutProps = { title: string; headerAction?: ReactNode; children: ReactNode };

export function SettingsLayout({
  title,
  headerAction,
  children,
}: SettingsLayoutProps): ReactElement {
  const { closeScreen } = useScreenNavigation();
  return (
    <Screen>
      <ScreenHeader
        leading={<IconButton icon={ChevronLeft} label="Back" onPress={closeScreen} />}
        trailing={headerAction}
      >
        <HeaderTitle>{title}</HeaderTitle>
      </ScreenHeader>
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
