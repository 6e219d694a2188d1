export { RootStack as default } from '@/bootstrap/RootStack';
