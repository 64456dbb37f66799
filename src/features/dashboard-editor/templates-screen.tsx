import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ErrorText } from '@/components/error-text';
import { ActionBar } from '@/components/screen/action-bar';
import { DashboardRedirect } from '@/components/screen/dashboard-redirect';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { SheetScreen } from '@/components/sheet/sheet-screen';
import { TEMPLATES, type Template } from '@/domain/dashboards/templates';
import { useInitialSelection } from '@/hooks/use-initial-selection';
import { useLocale } from '@/hooks/use-locale';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { selectCardCount } from '@/store/cards-slice';
import { selectActiveDashboardId } from '@/store/dashboards-slice';
import { useAppDispatch } from '@/store/store-hooks';
import { applyTemplate } from '@/store/template-thunks';

import { TemplateRow } from './template-row';
import { useTemplateError } from './use-template-error';

/** Fills the active dashboard, which has to be empty. */
export function TemplatesScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { regionCode } = useLocale();
  const { closeScreen } = useScreenNavigation();
  const [selectedTemplate, setSelectedTemplate] = useState<Template>(TEMPLATES.everyday);
  const errorMessage = useTemplateError(selectedTemplate);
  const cardCount = useInitialSelection((state) =>
    selectCardCount(state, selectActiveDashboardId(state)),
  );
  if (cardCount > 0) {
    return <DashboardRedirect />;
  }

  function handleSubmit(): void {
    dispatch(applyTemplate(selectedTemplate, regionCode));
    closeScreen();
  }

  return (
    <SheetScreen title="Templates" onClose={closeScreen}>
      <ScreenScrollView hasActionBar>
        <View style={styles.list}>
          {Object.values(TEMPLATES).map((template) => (
            <TemplateRow
              key={template.name}
              template={template}
              isSelected={template === selectedTemplate}
              onPress={() => setSelectedTemplate(template)}
            />
          ))}
        </View>
      </ScreenScrollView>
      <ActionBar>
        {errorMessage !== null && <ErrorText message={errorMessage} />}
        <Button
          label={`Use ${selectedTemplate.name}`}
          isDisabled={errorMessage !== null}
          onPress={handleSubmit}
        />
      </ActionBar>
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
});
