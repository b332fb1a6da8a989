import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';
import { Toaster as SonnerToaster } from 'sonner-native';
import { Icon } from './icon';
import { CONTENT_COLUMN_STYLE, SPACING, useColors } from './theme';
import { TEXT_STYLES } from './typography';
import { useToastOffset } from './use-toast-offset';

const ICONS = {
  success: <Icon icon={CircleCheck} color="onHero" />,
  info: <Icon icon={Info} color="onHero" />,
  error: <Icon icon={CircleAlert} color="onHero" />,
};

// Reanimated cannot run the default, custom animation on the web.
const ANIMATION = { enter: FadeIn, exit: FadeOut };

/** The library's own overlay is modal, which hides the app from VoiceOver while a toast shows. */
function IosOverlay({ children }: { children: ReactNode }): ReactNode {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

export function Toaster(): ReactNode {
  const colors = useColors();
  const offset = useToastOffset();
  const toaster = (
    <SonnerToaster
      position="bottom-center"
      offset={offset}
      visibleToasts={2}
      icons={ICONS}
      ToasterOverlayWrapper={Platform.OS === 'ios' ? IosOverlay : undefined}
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
  // A browser announces a toast only if it enters a live region that already exists.
  return Platform.OS === 'web' ? <View aria-live="polite">{toaster}</View> : toaster;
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
