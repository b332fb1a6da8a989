import { AccessibilityInfo, Platform } from 'react-native';
import { toast } from 'sonner-native';

type ToastId = string | number;

export function showToast(
  variant: 'success' | 'info' | 'error',
  title: string,
  options?: Parameters<typeof toast.info>[1],
): ToastId {
  // A toast is a live region, which iOS does not support.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibility(
      [title, options?.description].filter(Boolean).join('. '),
    );
  }
  return toast[variant](title, options);
}

/** Without `id`, dismisses every toast. */
export function dismissToast(id?: ToastId): void {
  toast.dismiss(id);
}
