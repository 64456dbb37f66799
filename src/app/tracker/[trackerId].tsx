export { TrackerDetailScreen as default } from '@/features/tracker-detail/tracker-detail-screen';
