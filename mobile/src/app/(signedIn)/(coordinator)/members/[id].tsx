export { MemberScreen as default } from '@/screens/MemberScreen';
