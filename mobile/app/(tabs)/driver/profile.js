export { DriverProfileScreen as default } from '@/screens/driver/driver-profile-screen';
