import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster as SonnerToaster } from 'sonner-native';
import { Icon } from './icon';
import { CONTENT_COLUMN_STYLE, SPACING, useColors } from './theme';
import { TEXT_STYLES } from './typography';

const ICONS = {
  success: <Icon icon={CircleCheck} color="onHero" />,
  info: <Icon icon={Info} color="onHero" />,
  error: <Icon icon={CircleAlert} color="onHero" />,
};

// Reanimated cannot run the default, custom animation on the web.
const ANIMATION = { enter: FadeIn, exit: FadeOut };

// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 80;

export function Toaster(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <SonnerToaster
      position="bottom-center"
      offset={insets.bottom + BOTTOM_OFFSET}
      visibleToasts={2}
      icons={ICONS}
      animation={ANIMATION}
      toastOptions={{
        toastContainerStyle: CONTENT_COLUMN_STYLE,
        textContainerStyle: styles.content,
        buttonsStyle: styles.buttons,
        style: { backgroundColor: colors.toast },
        error: { backgroundColor: colors.errorToast },
        titleStyle: { ...styles.title, color: colors.onHero },
        descriptionStyle: { ...TEXT_STYLES.caption, color: colors.onHero },
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { ...TEXT_STYLES.bodyStrong, fontWeight: 'normal' },
  buttons: { marginTop: 0 },
});
