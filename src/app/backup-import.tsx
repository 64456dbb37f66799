export { BackupImportScreen as default } from '@/features/backup-import/backup-import-screen';
