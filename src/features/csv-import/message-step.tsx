import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { FileIllustration } from '@/components/illustrations/file-illustration';
import { NoMatchIllustration } from '@/components/illustrations/no-match-illustration';
import { ActionBar } from '@/components/screen/action-bar';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { useAnnouncement } from '@/components/use-announcement';
import { useIsShortWindow } from '@/components/use-window-layout';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';

import type { FileMessage } from './file-messages';

type MessageStepProps = FileMessage & {
  /** False where the file is valid and has nothing to add. */
  isError?: boolean;
  onPickFile: () => void;
  /** Sections below the message. */
  children?: ReactNode;
};

export function MessageStep({
  title,
  message,
  isError = true,
  onPickFile,
  children,
}: MessageStepProps): ReactElement {
  const { closeScreen } = useScreenNavigation();
  const width = useIsShortWindow() || children !== undefined ? 140 : 220;
  const Illustration = isError ? NoMatchIllustration : FileIllustration;

  useAnnouncement(`${title}. ${message}`);

  return (
    <>
      <ScreenScrollView hasActionBar>
        <EmptyState illustration={<Illustration width={width} />} title={title} message={message} />
        {children}
      </ScreenScrollView>
      <ActionBar>
        {!isError && <Button label="Done" onPress={closeScreen} />}
        <Button
          label="Choose another file"
          variant={isError ? 'primary' : 'text'}
          onPress={onPickFile}
        />
      </ActionBar>
    </>
  );
}
