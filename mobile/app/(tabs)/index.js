export { Screen as default } from '@/components/screen';
