export { EditStepScreen as default } from '@/screens/EditStepScreen';
