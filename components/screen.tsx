import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { createContext, type ReactNode, type RefObject, useContext, useRef } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePageTitle } from '@/lib/device/page';
import { colors, column, sizes, space } from '@/lib/theme';

import { Header, type HeaderProps } from './header';
import { Box } from './plain';

/** True for the screens that the tab bar floats over. */
export const UnderTabBar = createContext(false);

/** Scrolls the enclosing screen back to its top. */
export const ScrollToTop = createContext(() => {});

export type FrameProps = HeaderProps & {
  /** Pinned below the scrolling part, and above the keyboard. */
  footer?: ReactNode;
  keepAwake?: boolean;
  background?: string;
};

function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  return bottom + space.lg + (useContext(UnderTabBar) ? sizes.bar + space.md : 0);
}

/** What a screen's scrolling part needs, be it a ScrollView or a list. */
export function useScrollProps(hasFooter: boolean): ScrollView['props'] {
  'use memo';
  const clearance = useBottomClearance();
  return {
    keyboardShouldPersistTaps: 'handled',
    // Lets a keyboard scroll a page that holds no control.
    tabIndex: Platform.OS === 'web' ? 0 : undefined,
    style: styles.scroll,
    contentContainerStyle: [styles.content, { paddingBottom: hasFooter ? space.lg : clearance + space.sm }],
  };
}

/** The page, header and footer around content that does its own scrolling. */
export function Frame(props: FrameProps & { children: ReactNode }): ReactNode {
  'use memo';
  const { footer, keepAwake, background = colors.page, children, ...header } = props;
  const { top } = useSafeAreaInsets();
  const clearance = useBottomClearance();
  const focused = useIsFocused();
  const isTab = useContext(UnderTabBar);
  usePageTitle(header.title);
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.page, { backgroundColor: background }, Platform.OS === 'web' && !focused && styles.hidden]}
    >
      {keepAwake && focused && <KeepAwake />}
      <Box style={[styles.header, { paddingTop: top + space.md }]}>
        <Header back={isTab ? false : undefined} {...header} />
      </Box>
      {children}
      {footer ? <Box style={[styles.footer, { paddingBottom: clearance }]}>{footer}</Box> : null}
    </KeyboardAvoidingView>
  );
}

export function Screen(
  props: FrameProps & { children?: ReactNode; scrollRef?: RefObject<ScrollView | null> },
): ReactNode {
  const ownRef = useRef<ScrollView>(null);
  const { children, scrollRef = ownRef, ...frame } = props;
  const scroll = useScrollProps(Boolean(frame.footer));
  return (
    <Frame {...frame}>
      <ScrollView ref={scrollRef} {...scroll} contentContainerStyle={[scroll.contentContainerStyle, styles.spaced]}>
        <ScrollToTop value={() => scrollRef.current?.scrollTo({ y: 0 })}>{children}</ScrollToTop>
      </ScrollView>
    </Frame>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  hidden: { display: 'none' },
  header: { ...column, paddingHorizontal: space.lg, zIndex: 1 },
  // Content slides under the header pill, which floats over it.
  scroll: { flex: 1, marginTop: -space.xl, outlineWidth: 0 },
  content: { ...column, flexGrow: 1, paddingHorizontal: space.gutter, paddingTop: space.xl + space.lg },
  spaced: { gap: space.lg },
  footer: { ...column, gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.md },
});
