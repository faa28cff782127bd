export { WelcomeScreen as default } from '@/screens/Welcome';
