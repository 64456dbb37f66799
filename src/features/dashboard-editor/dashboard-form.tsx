import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/button';
import { ErrorText } from '@/components/error-text';
import { ActionBar } from '@/components/screen/action-bar';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { TextField } from '@/components/text-field';
import {
  getDashboardNameError,
  MAX_DASHBOARD_NAME_LENGTH,
  type DashboardSymbol,
} from '@/domain/dashboards/dashboard';

import { SymbolPicker } from './symbol-picker';

type DashboardFormProps = {
  name: string;
  symbol: DashboardSymbol;
  submitLabel: string;
  /** Shown above the button, which it disables. */
  submitError?: string | null;
  onChangeName: (name: string) => void;
  onChangeSymbol: (symbol: DashboardSymbol) => void;
  /** Called only with a valid `name`. */
  onSubmit: () => void;
  /** Sections between the name and the symbols. */
  children?: ReactNode;
};

export function DashboardForm({
  name,
  symbol,
  submitLabel,
  submitError = null,
  onChangeName,
  onChangeSymbol,
  onSubmit,
  children,
}: DashboardFormProps): ReactElement {
  const nameInputRef = useRef<TextInput>(null);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const nameError = getDashboardNameError(name);

  function handleSubmit(): void {
    if (nameError === null) {
      onSubmit();
      return;
    }
    setIsErrorVisible(true);
    // Focusing also scrolls the field and its error into view.
    nameInputRef.current?.focus();
  }

  return (
    <>
      <ScreenScrollView hasActionBar>
        <TextField
          ref={nameInputRef}
          label="Name"
          placeholder="Cooking, Lisbon trip, Garage…"
          value={name}
          maxLength={MAX_DASHBOARD_NAME_LENGTH}
          errorMessage={isErrorVisible ? nameError : null}
          onChangeText={onChangeName}
        />
        {children}
        <SymbolPicker selectedSymbol={symbol} onSelect={onChangeSymbol} />
      </ScreenScrollView>
      <ActionBar>
        {submitError !== null && <ErrorText message={submitError} />}
        <Button label={submitLabel} isDisabled={submitError !== null} onPress={handleSubmit} />
      </ActionBar>
    </>
  );
}
