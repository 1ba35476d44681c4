export { FacilityScreen as default } from '@/screens/FacilityScreen';
