export { DashboardEditorScreen as default } from '@/features/dashboard-editor/dashboard-editor-screen';
