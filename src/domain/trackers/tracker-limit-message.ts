import { MAX_TRACKER_COUNT } from './tracker';

export const TRACKER_LIMIT_MESSAGE = `You can have up to ${MAX_TRACKER_COUNT} trackers. Delete one to make another.`;
