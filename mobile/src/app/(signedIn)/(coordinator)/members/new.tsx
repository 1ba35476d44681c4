export { InviteMemberScreen as default } from '@/screens/InviteMemberScreen';
