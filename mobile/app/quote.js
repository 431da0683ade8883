export { QuoteScreen as default } from '@/screens/quote/quote-screen';
