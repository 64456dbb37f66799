export { CardlessConverterScreen as default } from '@/features/converter/cardless-converter-screen';
