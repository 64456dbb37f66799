import { showToast } from '@/components/toast/show-toast';
import { useStableCallback } from '@/components/use-stable-callback';
import type { Conversion } from '@/domain/converter/conversion';
import type { ConverterState } from '@/domain/converter/converter-state';
import { pasteQuantity } from '@/domain/converter/paste-quantity';
import { getCategory } from '@/domain/units/category';
import { useLocale } from '@/hooks/use-locale';
import { useServices } from '@/services/use-services';

/** Returns the handler of the Paste button. */
export function usePaste(
  state: ConverterState,
  onPaste: (conversion: Conversion) => void,
): () => void {
  const { clipboard } = useServices();
  const locale = useLocale();

  function pasteText(text: string): void {
    const result = pasteQuantity(state, text, locale);
    if (result.status === 'ok') {
      onPaste(result.conversion);
    } else if (result.status === 'no-quantity') {
      showToast({ message: 'The clipboard has no value to convert', isError: true });
    } else {
      const pastedName = getCategory(result.categoryId).name.toLowerCase();
      const expectedName = getCategory(state.conversion.categoryId).name.toLowerCase();
      showToast({ message: `That measures ${pastedName}, not ${expectedName}`, isError: true });
    }
  }

  return useStableCallback(() => {
    clipboard
      .readText()
      .then(pasteText, () => showToast({ message: 'Couldn’t read the clipboard', isError: true }));
  });
}
