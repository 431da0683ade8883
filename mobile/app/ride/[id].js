export { RideScreen as default } from '@/screens/ride/ride-screen';
