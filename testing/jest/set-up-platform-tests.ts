import { setUpTests } from 'react-native-reanimated';

import { resetAppState } from '../app-state';
import { blockNetwork, takeNetworkCalls } from '../network-guard';
import { setWindowDimensions } from '../window-dimensions';

import './mock-scrollable-node';

setUpTests();
blockNetwork();

beforeEach(() => {
  resetAppState();
  setWindowDimensions();
});

afterEach(() => {
  expect(takeNetworkCalls()).toEqual([]);
});
