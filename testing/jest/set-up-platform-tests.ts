import { setUpTests } from 'react-native-reanimated';

import { resetAppState } from '../app-state';
import { setWindowDimensions } from '../window-dimensions';

import './mock-scrollable-node';

setUpTests();

beforeEach(() => {
  resetAppState();
  setWindowDimensions();
});
