import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '@/components/section-label';
import { Touchable } from '@/components/touchable';
import { useContentWidth } from '@/components/use-window-layout';
import { DASHBOARD_SYMBOLS, type DashboardSymbol } from '@/domain/dashboards/dashboard';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

import { SymbolBadge } from './symbol-badge';

type SymbolPickerProps = {
  selectedSymbol: DashboardSymbol;
  onSelect: (symbol: DashboardSymbol) => void;
};

/** Seven columns and six both divide the 42 symbols evenly. */
const MIN_WIDTH_FOR_SEVEN_COLUMNS = 336;

/** "chef-hat" becomes "Chef hat". */
function getSymbolName(symbol: DashboardSymbol): string {
  return symbol.charAt(0).toUpperCase() + symbol.slice(1).replace('-', ' ');
}

export const SymbolPicker = memo(function SymbolPicker({
  selectedSymbol,
  onSelect,
}: SymbolPickerProps): ReactElement {
  const width = useContentWidth();
  const columnCount = width >= MIN_WIDTH_FOR_SEVEN_COLUMNS ? 7 : 6;
  const gap = Math.floor((width - columnCount * MIN_TOUCH_SIZE) / (columnCount - 1));
  return (
    <View>
      <SectionLabel>Symbol</SectionLabel>
      <View role="radiogroup" aria-label="Symbol" style={[styles.grid, { gap }]}>
        {DASHBOARD_SYMBOLS.map((symbol) => (
          <Touchable
            key={symbol}
            role="radio"
            aria-label={getSymbolName(symbol)}
            aria-checked={symbol === selectedSymbol}
            onPress={() => onSelect(symbol)}
          >
            <SymbolBadge symbol={symbol} isSelected={symbol === selectedSymbol} />
          </Touchable>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
