export { VehicleDetailScreen as default } from '@/screens/VehicleDetailScreen';
