import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GlyphButton } from './GlyphButton';
import { SafetyAction } from './HeaderAction';
import { GAP, GUTTER, useTrekTheme } from './theme';

interface PageProps {
  title: string;
  /** A tab has the tab bar below it. A stack page has Back and Safety; a safety page only Back. */
  kind: 'tab' | 'stack' | 'safety';
  actions?: ReactNode;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  /** Set where the content scrolls by itself, as a list does. */
  hasOwnScroll?: boolean;
  children: ReactNode;
}

/** A page opened by a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Page(props: PageProps): ReactElement {
  const { title, kind, actions, footer, hasOwnScroll, children } = props;
  const { colors, isLargeText } = useTrekTheme();
  const insets = useSafeAreaInsets();
  const isTab = kind === 'tab';
  // The header does not scroll, so a large title must not take a third of the screen.
  const titleSize = isLargeText ? 'titleMedium' : isTab ? 'headlineSmall' : 'titleLarge';
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.header, { marginTop: insets.top }, isTab && styles.tabHeader]}>
        {!isTab && <GlyphButton icon="arrow-left" label="Back" onPress={goBack} />}
        <Text role="heading" variant={titleSize} style={styles.fill}>
          {title}
        </Text>
        {actions}
        {isTab && (
          <GlyphButton
            icon="cog-outline"
            label="Settings"
            onPress={() => router.push('/settings')}
          />
        )}
        {kind === 'stack' && <SafetyAction />}
      </View>
      <View style={[styles.fill, !isTab && { marginBottom: insets.bottom }]}>
        {hasOwnScroll ? (
          children
        ) : (
          <ScrollView contentContainerStyle={pageContent} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        )}
        {footer && (
          <View style={[styles.footer, { borderColor: colors.outlineVariant }]}>{footer}</View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 60, paddingHorizontal: 4 },
  tabHeader: { paddingLeft: GUTTER },
  content: { padding: GUTTER, paddingTop: 4, gap: GAP },
  footer: { paddingHorizontal: GUTTER, paddingVertical: 10, gap: 8, borderTopWidth: 1 },
});

/** For a list's `contentContainerStyle`, so that it lines up with other pages. */
export const pageContent = styles.content;
