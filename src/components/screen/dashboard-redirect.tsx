import { router, useFocusEffect } from 'expo-router';

function dismissToDashboard(): void {
  router.dismissTo('/');
}

/** Rendered instead of a screen whose card, dashboard, tracker or reading no longer exists. */
export function DashboardRedirect(): null {
  useFocusEffect(dismissToDashboard);
  return null;
}
