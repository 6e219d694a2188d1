import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { Linking } from 'react-native';

import type { Services } from '@/services/Services';

import { accessibility } from './accessibility';
import { arPose } from './arPose';
import { clock } from './clock';
import { ExpoFileStorage } from './ExpoFileStorage';
import { ExpoTonePlayer } from './ExpoTonePlayer';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { lifecycle } from './lifecycle';
import { magnetSource } from './magnetSource';
import { setSystemAppearance } from './setSystemAppearance';
import { sharing } from './sharing';

export function createDeviceServices(): Services {
  return {
    accessibility,
    appVersion: Constants.expoConfig?.version ?? '',
    arPose,
    cache: new ExpoFileStorage(Paths.cache),
    clock,
    documents: new ExpoFileStorage(Paths.document),
    haptics,
    keepAwake,
    keyValueStorage: AsyncStorage,
    lifecycle,
    magnetSource,
    sharing,
    tonePlayer: new ExpoTonePlayer(),
    createId: randomUUID,
    openSystemSettings: () => void Linking.openSettings(),
    setSystemAppearance,
  };
}
