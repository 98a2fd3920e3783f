export { RedeemScreen as default } from '@/features/pro';
