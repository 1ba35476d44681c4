export { OrderDetailScreen as default } from '@/screens/OrderDetailScreen';
