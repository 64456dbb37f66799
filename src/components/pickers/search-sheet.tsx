import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '@/theme/metrics';

import { EmptyState } from '../empty-state';
import { NoMatchIllustration } from '../illustrations/no-match-illustration';
import { ScreenScrollView } from '../screen/screen-scroll-view';
import { SearchField } from '../search-field';
import { BottomSheet } from '../sheet/bottom-sheet';
import type { CloseSheet } from '../sheet/use-sheet-animation';

type SearchSheetProps = {
  title: string;
  searchLabel: string;
  noMatchMessage: string;
  onClose: () => void;
  /** Returns no section when nothing matches `query`. */
  renderSections: (query: string, closeSheet: CloseSheet) => ReactElement[];
};

export function SearchSheet({
  title,
  searchLabel,
  noMatchMessage,
  onClose,
  renderSections,
}: SearchSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <BottomSheet title={title} isFullHeight onClose={onClose}>
      {(closeSheet) => {
        const sections = renderSections(query, closeSheet);
        return (
          <>
            <View style={styles.search}>
              <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
            </View>
            <ScreenScrollView>
              {sections}
              {sections.length === 0 && (
                // The wrapper keeps the message at the top, above the keyboard.
                <View>
                  <EmptyState
                    illustration={<NoMatchIllustration width={140} />}
                    title="No match"
                    message={noMatchMessage}
                  />
                </View>
              )}
            </ScreenScrollView>
          </>
        );
      }}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 14 },
});
