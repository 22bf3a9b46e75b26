import { useNavigation, useRoute } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/** The router cannot hold a browser's reload or its Back button, so the browser is asked to. */
function guardBrowser(path: string, onBack: () => void): () => void {
  const guard = new AbortController();
  window.addEventListener('beforeunload', (event) => event.preventDefault(), guard);
  window.navigation?.addEventListener(
    'navigate',
    (event) => {
      const isBack = event.destination.index < (window.navigation.currentEntry?.index ?? 0);
      if (event.navigationType !== 'traverse' || !isBack || location.pathname !== path) return;
      event.preventDefault();
      onBack();
    },
    guard,
  );
  return () => guard.abort();
}

/** While on, Back, Android's back button and iOS's swipe call `onAttempt` instead of leaving. */
export function useLeaveGuard(isOn: boolean, onAttempt: (leave: () => void) => void): void {
  const navigation = useNavigation();
  const { name } = useRoute();
  usePreventRemove(isOn, ({ data }) => onAttempt(() => navigation.dispatch(data.action)));
  useEffect(() => {
    if (isOn && Platform.OS === 'web') return guardBrowser(`/${name}`, navigation.goBack);
  }, [isOn, name, navigation]);
}
