export { VehicleCameraScreen as default } from '@/screens/VehicleCameraScreen';
