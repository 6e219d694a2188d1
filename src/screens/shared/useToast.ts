import { useCallback } from 'react';
import Toast from 'react-native-toast-message';

import type { ToastMessage } from '@/constants/noticeText';
import { useAppStores } from '@/state/AppStoresContext';

const VISIBILITY_TIME_MS = 4500;

export function useToast(): (toast: ToastMessage) => void {
  const { accessibility } = useAppStores().services;
  return useCallback(
    ({ title, message, isError = false }) => {
      Toast.show({
        type: isError ? 'error' : 'info',
        text1: title,
        text2: message,
        autoHide: !isError,
        visibilityTime: VISIBILITY_TIME_MS,
      });
      accessibility.announce([title, message].filter(Boolean).join('. '));
    },
    [accessibility],
  );
}
