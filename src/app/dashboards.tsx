export { DashboardsScreen as default } from '@/features/dashboard-editor/dashboards-screen';
