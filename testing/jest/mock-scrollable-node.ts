import { ScrollView } from 'react-native';

const SCROLL_VIEW_TAG = 1;

// The preset's ScrollView has no view tag, and Reanimated's useScrollOffset warns without one.
ScrollView.prototype.getScrollableNode = () => SCROLL_VIEW_TAG;
