export { LimitsScreen as default } from '@/screens/limits/LimitsScreen';
