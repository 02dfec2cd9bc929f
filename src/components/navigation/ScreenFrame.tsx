import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Wrap } from '../ui/Section';

export interface ScreenLayout {
  children: ReactNode;
  /** The main actions, kept under the thumb. */
  footer?: ReactNode;
  /** For content that scrolls or fills by itself, such as a list or a map. It gets no margins. */
  fixed?: boolean;
  /** Uses all of a wide window, not a centred column. */
  fullWidth?: boolean;
}

interface ScreenFrameProps extends ScreenLayout {
  header?: ReactNode;
  aboveTabBar?: boolean;
}

/** A scrolling column with the screen's margins. */
export function ScrollBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName="grow gap-2 px-4 pb-4"
    >
      {children}
    </ScrollView>
  );
}

export function ScreenFrame({
  header,
  children,
  footer,
  fixed,
  fullWidth,
  aboveTabBar,
}: ScreenFrameProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const homeBar = aboveTabBar ? 0 : bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-homeBar}
      className="flex-1 items-center bg-background"
    >
      <View
        className={`w-full flex-1 ${fullWidth ? '' : 'max-w-[760px]'}`}
        style={{ paddingTop: top, paddingBottom: homeBar }}
      >
        {header}
        {fixed ? <View className="flex-1">{children}</View> : <ScrollBody>{children}</ScrollBody>}
        {footer && <Wrap className="px-4 pb-3 pt-2">{footer}</Wrap>}
      </View>
    </KeyboardAvoidingView>
  );
}
