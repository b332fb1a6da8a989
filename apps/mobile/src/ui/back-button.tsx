import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { IconButton } from './button';
import { goBack } from './navigation';

/** Without history, Android's back button would leave the app instead of leading to the tabs. */
function handleHardwareBack(): boolean {
  if (router.canGoBack()) return false;
  goBack();
  return true;
}

export function BackButton(): ReactNode {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleHardwareBack);
    return () => subscription.remove();
  }, []);
  return <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />;
}
