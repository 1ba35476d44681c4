export { InsertStepScreen as default } from '@/screens/InsertStepScreen';
