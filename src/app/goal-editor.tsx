export { GoalEditorScreen as default } from '@/features/tracker-editor/goal-editor-screen';
