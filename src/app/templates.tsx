export { TemplatesScreen as default } from '@/features/dashboard-editor/templates-screen';
