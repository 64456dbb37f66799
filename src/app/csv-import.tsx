export { CsvImportScreen as default } from '@/features/csv-import/csv-import-screen';
