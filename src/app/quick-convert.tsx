export { QuickConvertScreen as default } from '@/features/quick-convert/quick-convert-screen';
