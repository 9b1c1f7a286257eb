import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ALERT_TYPE, AlertNotificationRoot, Toast } from 'react-native-alert-notification';

import { palettes, type Palette } from '@/constants/theme';
import { useScheme } from '@/hooks/use-colors';
import { haptics } from '@/lib/haptics';

import { toastDurationMs, type ToastMessage } from './toast-message';

const alertTypes = {
  success: ALERT_TYPE.SUCCESS,
  danger: ALERT_TYPE.DANGER,
  warning: ALERT_TYPE.WARNING,
  info: ALERT_TYPE.INFO,
};

// The library's own countdown runs on when one toast replaces another, and would cut the second short.
let countdown: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(countdown);
  Toast.hide();
}

/** A toast lies under an open sheet, so a sheet shows its own errors. */
export function showToast({ tone, title, detail, onPress }: ToastMessage): void {
  if (tone === 'success') haptics.success();
  if (tone === 'danger') haptics.error();
  AccessibilityInfo.announceForAccessibility(detail ? `${title} ${detail}` : title);
  clearTimeout(countdown);
  countdown = setTimeout(hideToast, toastDurationMs);
  Toast.show({
    type: alertTypes[tone],
    title,
    textBody: detail,
    autoClose: false,
    onPress() {
      hideToast();
      onPress?.();
    },
  });
}

const toastColors = ({ text, raised, scrim, success, danger, warning, info }: Palette) => ({
  label: text,
  card: raised,
  overlay: scrim,
  success,
  danger,
  warning,
  info,
});

export function ToastHost({ children }: { children: ReactElement }): ReactElement {
  return (
    <AlertNotificationRoot theme={useScheme()} colors={[toastColors(palettes.light), toastColors(palettes.dark)]}>
      {children}
    </AlertNotificationRoot>
  );
}
