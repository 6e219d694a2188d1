export { SessionDetailScreen as default } from '@/screens/sessionDetail/SessionDetailScreen';
