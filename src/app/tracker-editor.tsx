export { TrackerEditorScreen as default } from '@/features/tracker-editor/tracker-editor-screen';
