export { CardEditorScreen as default } from '@/features/card-editor/card-editor-screen';
