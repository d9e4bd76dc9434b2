import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

/** The media query under which public/index.html draws the phone frame. */
const FRAME_QUERY = '(min-width: 600px) and (pointer: fine)';

const PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

/** Gives a phone's insets inside the frame, or anywhere with `insets=phone`. */
export function PreviewSafeAreaProvider({ children }: { children: ReactNode }): ReactElement {
  const { clientWidth: width, clientHeight: height } = document.body;
  const [frame, setFrame] = useState({ x: 0, y: 0, width, height });
  const hasInsets =
    window.matchMedia(FRAME_QUERY).matches ||
    new URLSearchParams(window.location.search).get('insets') === 'phone';

  return (
    <View
      role="main"
      style={{ flex: 1 }}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={hasInsets ? PHONE_INSETS : NO_INSETS}>
          {children}
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </View>
  );
}
