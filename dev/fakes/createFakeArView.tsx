import { type ComponentType, useEffect, useEffectEvent, useImperativeHandle } from 'react';

import type { ArViewProps } from '@/services/ArPose';

import type { FakeArPose } from './FakeArPose';

/** Returns a view that runs one fake AR session while it is mounted, and shows `Scene`. */
export function createFakeArView(
  arPose: FakeArPose,
  Scene: ComponentType = () => null,
): ComponentType<ArViewProps> {
  return function FakeArView({ ref, ...callbacks }: ArViewProps) {
    useImperativeHandle(ref, () => ({ addPoints: (points) => arPose.addPoints(points) }), []);
    const startSession = useEffectEvent(() => arPose.startSession(callbacks));
    useEffect(() => {
      const session = startSession();
      return () => session.remove();
    }, []);
    return <Scene />;
  };
}
