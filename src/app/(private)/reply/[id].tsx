export { ReplyScreen as default } from '@/screens/Reply';
