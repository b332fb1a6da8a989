import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { Toaster as SonnerToaster } from 'sonner-native';
import { Icon } from './icon';
import { CONTENT_COLUMN_STYLE, MIN_TARGET_SIZE, useColors } from './theme';
import { TEXT_STYLES } from './typography';

const ICONS = {
  success: <Icon icon={CircleCheck} />,
  info: <Icon icon={Info} />,
  error: <Icon icon={CircleAlert} color="danger" />,
};

// Reanimated cannot run the default, custom animation on the web.
const ANIMATION = { enter: FadeIn, exit: FadeOut };

// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 80;

export function Toaster(): ReactNode {
  const colors = useColors();
  return (
    <SonnerToaster
      position="bottom-center"
      offset={BOTTOM_OFFSET}
      visibleToasts={2}
      icons={ICONS}
      animation={ANIMATION}
      toastOptions={{
        toastContainerStyle: CONTENT_COLUMN_STYLE,
        style: {
          backgroundColor: colors.surface,
          borderWidth: 1,
          borderColor: colors.controlBorder,
        },
        titleStyle: { ...TEXT_STYLES.bodyStrong, fontWeight: 'normal', color: colors.text },
        descriptionStyle: { ...TEXT_STYLES.caption, color: colors.muted },
        actionButtonStyle: {
          minHeight: MIN_TARGET_SIZE,
          justifyContent: 'center',
          borderWidth: 0,
          backgroundColor: colors.accentSoft,
        },
        actionButtonTextStyle: {
          ...TEXT_STYLES.bodyStrong,
          fontWeight: 'normal',
          color: colors.accent,
        },
      }}
    />
  );
}
