import { useState, type ReactElement } from 'react';

import { SheetScreen } from '@/components/sheet/sheet-screen';
import type { Dashboard } from '@/domain/dashboards/dashboard';
import { useDiscardConfirmation } from '@/hooks/use-discard-confirmation';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { updateDashboard } from '@/store/dashboards-slice';
import { useAppDispatch } from '@/store/store-hooks';

import { DashboardForm } from './dashboard-form';

export function EditDashboardSheet({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const dispatch = useAppDispatch();
  const { closeScreen } = useScreenNavigation();
  const [name, setName] = useState(dashboard.name);
  const [symbol, setSymbol] = useState(dashboard.symbol);
  const allowClosing = useDiscardConfirmation(
    name.trim() !== dashboard.name || symbol !== dashboard.symbol,
  );

  function handleSubmit(): void {
    dispatch(updateDashboard({ dashboardId: dashboard.id, name: name.trim(), symbol }));
    allowClosing();
    closeScreen();
  }

  return (
    <SheetScreen title="Edit dashboard" onClose={closeScreen}>
      <DashboardForm
        name={name}
        symbol={symbol}
        submitLabel="Save"
        onChangeName={setName}
        onChangeSymbol={setSymbol}
        onSubmit={handleSubmit}
      />
    </SheetScreen>
  );
}
