import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/empty-state';
import { FileIllustration } from '@/components/illustrations/file-illustration';
import { NoMatchIllustration } from '@/components/illustrations/no-match-illustration';
import { useAnnouncement } from '@/components/use-announcement';
import { useIsShortWindow } from '@/components/use-window-layout';

type ImportMessageProps = {
  title: string;
  message: string;
  isError?: boolean;
  /** Drops the illustration on a short window, to leave room for what follows. */
  isCompact?: boolean;
  children?: ReactNode;
};

/** Shows where the import stands, and announces it to a screen reader. */
export function ImportMessage({
  title,
  message,
  isError = false,
  isCompact = false,
  children,
}: ImportMessageProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  const Illustration = isError ? NoMatchIllustration : FileIllustration;
  const hasIllustration = !(isShortWindow && isCompact);

  useAnnouncement(`${title}. ${message}`);

  return (
    <EmptyState
      illustration={hasIllustration && <Illustration width={isShortWindow ? 190 : 260} />}
      title={title}
      message={message}
    >
      {children}
    </EmptyState>
  );
}
