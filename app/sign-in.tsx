export { SignInFlow as default } from '@/features/pro';
