import { setUpTests } from 'react-native-reanimated';

import { resetAppState } from '../app-state';
import { setWindowDimensions } from '../window-dimensions';

setUpTests();

beforeEach(() => {
  resetAppState();
  setWindowDimensions();
});
