export { CoordinatorLayout as default } from '@/components/navigation/CoordinatorLayout';
