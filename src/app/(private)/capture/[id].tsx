export { CaptureScreen as default } from '@/screens/Capture';
