import { LimitsScreen } from '@/screens/limits/LimitsScreen';

export default function WelcomeRoute() {
  return <LimitsScreen isFirstLaunch />;
}
