import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import Toast from 'react-native-toast-message';
import { useStore } from 'zustand';

import { ToastHost } from '@/components/ToastHost';
import { describeNotice } from '@/constants/noticeText';
import { useAppStores } from '@/state/AppStoresContext';

const VISIBILITY_TIME_MS = 4500;

/** Turns notices into toasts, and shows and announces the top of the toast stack. */
export function ToastPresenter() {
  const { noticeStore, toasts, services } = useAppStores();
  const notices = useStore(noticeStore, (state) => state.notices);
  const toast = useStore(toasts.store, (state) => state.toasts.at(-1));
  const pathname = usePathname();

  useEffect(() => {
    if (notices.length === 0) return;
    noticeStore.setState((state) => ({ notices: state.notices.slice(notices.length) }));
    toasts.show(...notices.map(describeNotice));
  }, [notices, noticeStore, toasts]);

  useEffect(() => {
    if (toast === undefined) {
      Toast.hide();
      return;
    }
    Toast.show({
      type: toast.isError ? 'error' : 'info',
      text1: toast.title,
      text2: toast.message,
      autoHide: !toast.isError,
      visibilityTime: VISIBILITY_TIME_MS,
      onHide: () => toasts.dismiss(toast),
    });
    services.accessibility.announce([toast.title, toast.message].filter(Boolean).join('. '));
  }, [toast, toasts, services]);

  // The next screen has other controls where the toast is.
  useEffect(() => toasts.clearOldInformation(), [pathname, toasts]);

  return <ToastHost />;
}
