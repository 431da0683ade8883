export { DriverHomeScreen as default } from '@/screens/driver/driver-home-screen';
