export { TrackerListScreen as default } from '@/features/settings/tracker-list-screen';
