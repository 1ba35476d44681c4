export { NewVehicleScreen as default } from '@/screens/NewVehicleScreen';
