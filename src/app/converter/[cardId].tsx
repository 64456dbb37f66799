export { CardConverterScreen as default } from '@/features/converter/card-converter-screen';
