import { screen, userEvent, within } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { createDemoState } from '../../dev/demo-data/create-demo-state';
import { advanceTime } from '../advance-time';
import { renderAppWithState } from '../stored-state';
import { SCREEN_PATHS } from './screen-paths';

const NOW = '2027-01-09T09:41:00Z';
const TRANSITION_DURATION_MS = 200;
/** Both platforms speak these roles. iOS has no trait for others, such as "slider" or "tab". */
const CONTROL_ROLES = ['button', 'radio', 'checkbox', 'switch', 'adjustable'];

function isControl({ type, props }: ReactTestInstance) {
  const isPressable = props.onClick !== undefined && props.focusable;
  const hasValue = props['aria-valuetext'] !== undefined;
  return typeof type === 'string' && (isPressable || hasValue || props.onChangeText !== undefined);
}

function describeControl(control: ReactTestInstance) {
  const { props } = control;
  const [firstText] = within(control).queryAllByText(/./, { includeHiddenElements: true });
  return {
    isTextInput: props.onChangeText !== undefined,
    role: props.role ?? props.accessibilityRole,
    name: props['aria-label'] ?? props.accessibilityLabel ?? firstText?.props.children,
  };
}

function hasRoleAndName({ isTextInput, role, name }: ReturnType<typeof describeControl>) {
  return (isTextInput || CONTROL_ROLES.includes(role)) && Boolean(name);
}

test.each(SCREEN_PATHS)('$name: every control has a role and a name', async (screenPath) => {
  await renderAppWithState(createDemoState(NOW), { initialUrl: screenPath.route, now: NOW });
  for (const label of screenPath.controlLabels ?? []) {
    await userEvent.press(screen.getByLabelText(label));
    await advanceTime(TRANSITION_DURATION_MS);
  }

  const controls = screen.UNSAFE_root.findAll(isControl).map(describeControl);

  expect(controls).not.toEqual([]);
  expect(controls.filter((control) => !hasRoleAndName(control))).toEqual([]);
});
