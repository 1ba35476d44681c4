export { NewOrderScreen as default } from '@/screens/NewOrderScreen';
