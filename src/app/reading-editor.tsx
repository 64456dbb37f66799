export { ReadingEditorScreen as default } from '@/features/reading-editor/reading-editor-screen';
