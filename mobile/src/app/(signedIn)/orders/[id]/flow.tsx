export { FlowScreen as default } from '@/screens/FlowScreen';
