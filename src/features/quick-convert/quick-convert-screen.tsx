import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { SearchField } from '@/components/search-field';
import { SheetScreen } from '@/components/sheet/sheet-screen';
import { useBottomInset } from '@/components/use-window-layout';
import { MAX_QUERY_LENGTH } from '@/domain/query/match-query';
import { preloadVocabulary } from '@/domain/query/vocabulary';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { SCREEN_MARGIN } from '@/theme/metrics';

import { EmptyQuery } from './empty-query';
import { QueryResults } from './query-results';

/** Above this, the placeholder is cut off on a 320-point screen. */
const MAX_FIELD_FONT_SCALE = 1.7;

export function QuickConvertScreen(): ReactElement {
  const { closeScreen } = useScreenNavigation();
  const bottomInset = useBottomInset();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [query, setQuery] = useState('');
  useEffect(preloadVocabulary, []);

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <SheetScreen title="Quick convert" onClose={closeScreen}>
      <View style={styles.field}>
        <SearchField
          label="Convert anything"
          value={query}
          onChangeText={changeQuery}
          maxLength={MAX_QUERY_LENGTH}
          maxFontSizeMultiplier={MAX_FIELD_FONT_SCALE}
          autoFocus
          autoComplete="off"
          spellCheck={false}
        />
      </View>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset + 8 }]}
      >
        {query.trim() === '' ? (
          <EmptyQuery onChangeQuery={changeQuery} />
        ) : (
          <QueryResults query={query} onChangeQuery={changeQuery} />
        )}
      </KeyboardAwareScrollView>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 8 },
  content: { gap: 20, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
});
