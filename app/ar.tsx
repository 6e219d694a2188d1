export { ArFieldScreen as default } from '@/screens/arField/ArFieldScreen';
