import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/**
 * While on, Back, Android's back button and iOS's swipe call `onAttempt` instead of leaving. A
 * browser asks its own question before it reloads or closes.
 */
export function useLeaveGuard(isOn: boolean, onAttempt: (leave: () => void) => void): void {
  const navigation = useNavigation();
  usePreventRemove(isOn, ({ data }) => onAttempt(() => navigation.dispatch(data.action)));
  useEffect(() => {
    if (!isOn || Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [isOn]);
}
