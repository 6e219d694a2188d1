import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { MeasurementSnapshot } from '@/measurement/Measurement';
import type { Subscription } from '@/services/Subscription';
import type { Settings } from '@/settings/settingsSchema';

import { useAppStores } from './AppStoresContext';

const subscribeToNothing = () => () => {};

/** Like `useStore`, but a covered screen, which stays mounted, does not render on changes. */
export function useFocusedStore<State, Selection>(
  store: StoreApi<State>,
  select: (state: State) => Selection,
): Selection {
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? store.subscribe : subscribeToNothing, () =>
    select(store.getState()),
  );
}

/** Holds a subscription while the screen has focus. `subscribe` must be memoized. */
export function useFocusedSubscription(subscribe: () => Subscription): void {
  useFocusEffect(
    useCallback(() => {
      const subscription = subscribe();
      return () => subscription.remove();
    }, [subscribe]),
  );
}

/** Runs the sensor while the screen has focus. */
export function useSensor(): void {
  const { measurement } = useAppStores();
  useFocusedSubscription(useCallback(() => measurement.subscribe(), [measurement]));
}

export function useKeepAwake(tag: string): void {
  const { keepAwake } = useAppStores().services;
  useFocusedSubscription(useCallback(() => keepAwake.activate(tag), [keepAwake, tag]));
}

export function useMeasurement<Selection>(
  select: (snapshot: MeasurementSnapshot) => Selection,
): Selection {
  return useFocusedStore(useAppStores().measurement.store, select);
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useAppStores().settings.store, (settings) => settings[key]);
}

export function useLiveRangeUt(): number {
  return useStore(useAppStores().settings.liveRangeStore, ({ rangeUt }) => rangeUt);
}

export function useIsSensorAvailable(): boolean {
  return useStore(useAppStores().measurement.availabilityStore, ({ isAvailable }) => isAvailable);
}

export function useIsRecording(): boolean {
  return useFocusedStore(useAppStores().recorder.store, ({ progress }) => progress !== null);
}
