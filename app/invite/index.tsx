export { InviteScreen as default } from '@/features/pro';
