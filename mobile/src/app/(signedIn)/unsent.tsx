export { OutboxScreen as default } from '@/screens/OutboxScreen';
