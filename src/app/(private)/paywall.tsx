export { PaywallScreen as default } from '@/screens/Paywall';
