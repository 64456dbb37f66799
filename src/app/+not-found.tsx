export { DashboardRedirect as default } from '@/components/screen/dashboard-redirect';
