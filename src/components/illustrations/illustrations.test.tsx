import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { Path, Svg } from 'react-native-svg';

import { TRACKER_TYPES } from '@/domain/trackers/tracker-type';
import { CATEGORY_IDS } from '@/domain/units/category-id';
import { DARK_THEME, LIGHT_THEME } from '@/theme/themes';
import { ThemeContext } from '@/theme/use-theme';

import { CategoryIllustration } from './category-illustration';
import { EmptyDashboardIllustration } from './empty-dashboard-illustration';
import { EmptyTrackerIllustration } from './empty-tracker-illustration';
import { FileIllustration } from './file-illustration';
import { NoMatchIllustration } from './no-match-illustration';
import { RecoveryIllustration } from './recovery-illustration';
import { TrackerIllustration } from './tracker-illustration';

test.each(CATEGORY_IDS)('draws the %s category with at most 6 paths', (categoryId) => {
  render(<CategoryIllustration categoryId={categoryId} size={44} />);

  expect(screen.UNSAFE_getAllByType(Path).length).toBeLessThanOrEqual(6);
});

test.each(TRACKER_TYPES)('draws the %s tracker with at most 6 paths', (trackerType) => {
  render(<TrackerIllustration trackerType={trackerType} color="weight" size={44} />);

  expect(screen.UNSAFE_getAllByType(Path).length).toBeLessThanOrEqual(6);
});

test.each([
  { theme: LIGHT_THEME, expectedFill: '#126C73' },
  { theme: DARK_THEME, expectedFill: '#68C4CA' },
])('fills a tracker with its color in the $theme.colorScheme theme', ({ theme, expectedFill }) => {
  render(
    <ThemeContext value={theme}>
      <TrackerIllustration trackerType="weight" color="volume" size={44} />
    </ThemeContext>,
  );

  expect(screen.UNSAFE_getAllByType(Path)[0]?.props).toMatchObject({ fill: expectedFill });
});

test('derives the height of a scene from its width', () => {
  render(<EmptyDashboardIllustration width={150} />);

  expect(screen.UNSAFE_getByType(Svg).props).toMatchObject({ width: 150, height: 145 });
});

test.each([
  ['category', CategoryIllustration],
  ['tracker', TrackerIllustration],
  ['empty dashboard', EmptyDashboardIllustration],
  ['empty tracker', EmptyTrackerIllustration],
  ['file', FileIllustration],
  ['no match', NoMatchIllustration],
  ['recovery', RecoveryIllustration],
])('hides the %s illustration from screen readers', (_name, Illustration) => {
  render(
    <Illustration categoryId="time" trackerType="custom" color="time" size={44} width={200} />,
  );

  expect(isHiddenFromAccessibility(screen.UNSAFE_getByType(Svg))).toBe(true);
});
