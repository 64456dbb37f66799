import { useState, type ReactElement } from 'react';

import { LimitSheet } from '@/components/sheet/limit-sheet';
import { SheetScreen } from '@/components/sheet/sheet-screen';
import { DASHBOARD_LIMIT_MESSAGE, type DashboardSymbol } from '@/domain/dashboards/dashboard';
import { BLANK_TEMPLATE, type Template } from '@/domain/dashboards/templates';
import { useDiscardConfirmation } from '@/hooks/use-discard-confirmation';
import { useInitialSelection } from '@/hooks/use-initial-selection';
import { useLocale } from '@/hooks/use-locale';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useSingleCall } from '@/hooks/use-single-call';
import { createDashboard } from '@/store/dashboard-thunks';
import { selectCanAddDashboard } from '@/store/dashboards-slice';
import { useAppDispatch } from '@/store/store-hooks';

import { DashboardForm } from './dashboard-form';
import { TemplateCarousel } from './template-carousel';
import { useTemplateError } from './use-template-error';

const TITLE = 'New dashboard';

export function NewDashboardSheet(): ReactElement {
  const dispatch = useAppDispatch();
  const { regionCode } = useLocale();
  const { closeScreen, returnToDashboard } = useScreenNavigation();
  const canAddDashboard = useInitialSelection(selectCanAddDashboard);
  const [template, setTemplate] = useState(BLANK_TEMPLATE);
  // Each is null until the user sets it, and the template supplies it until then.
  const [customName, setCustomName] = useState<string | null>(null);
  const [customSymbol, setCustomSymbol] = useState<DashboardSymbol | null>(null);
  const name = customName ?? (template === BLANK_TEMPLATE ? '' : template.name);
  const symbol = customSymbol ?? template.symbol;
  const hasCustomName = Boolean(customName?.trim());
  const templateError = useTemplateError(template);
  const allowClosing = useDiscardConfirmation(hasCustomName);

  const handleSubmit = useSingleCall(() => {
    dispatch(createDashboard({ name: name.trim(), symbol, template }, regionCode));
    allowClosing();
    returnToDashboard();
  });

  function handleSelectTemplate(nextTemplate: Template): void {
    setTemplate(nextTemplate);
    if (!hasCustomName) {
      setCustomName(null);
    }
  }

  if (!canAddDashboard) {
    return (
      <LimitSheet
        title={TITLE}
        heading="No room for more"
        message={DASHBOARD_LIMIT_MESSAGE}
        onClose={closeScreen}
      />
    );
  }
  return (
    <SheetScreen title={TITLE} onClose={closeScreen}>
      <DashboardForm
        name={name}
        symbol={symbol}
        submitLabel="Create dashboard"
        submitError={templateError}
        onChangeName={setCustomName}
        onChangeSymbol={setCustomSymbol}
        onSubmit={handleSubmit}
      >
        <TemplateCarousel selectedTemplate={template} onSelect={handleSelectTemplate} />
      </DashboardForm>
    </SheetScreen>
  );
}
