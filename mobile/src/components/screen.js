import { LinearGradient } from 'expo-linear-gradient';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '@/design/layout';
import { gradients, space } from '@/design/tokens';
import { useBottomClearance } from '@/navigation/bottom-clearance';
import { BackButton } from './back-button';
import { Brand } from './brand';
import { Heading, Text } from './text';

/**
 * The frame of every screen without a map. With `back` the title sits beside a back button;
 * otherwise under the brand. `action` goes opposite, and `footer` is pinned above the keyboard.
 * Pass `scroll={false}` when the content is a list that scrolls itself.
 */
export function Screen({ title, subtitle, back, onBack, action, footer, scroll = true, children }) {
  const insets = useSafeAreaInsets();
  // The connection banner pushes the screen down, which the keyboard's offset must allow for.
  const { y: top } = useSafeAreaFrame();
  const clearance = { paddingBottom: useBottomClearance() };
  const heading = (
    <View style={back ? layout.fill : styles.heading}>
      <Heading level={1} variant={back ? 'title' : 'display'}>
        {title}
      </Heading>
      {!!subtitle && (
        <Text variant={back ? 'caption' : 'body'} tone="soft">
          {subtitle}
        </Text>
      )}
    </View>
  );
  const topBar = (
    <View style={[layout.row, styles.topBar, back && styles.gutters]}>
      {back ? <BackButton onPress={onBack} /> : <Brand />}
      {back && heading}
      {action}
    </View>
  );
  const content = (
    <>
      {!back && topBar}
      {!back && heading}
      {children}
    </>
  );
  const contentStyle = [layout.stack, styles.gutters, !footer && clearance];

  return (
    <LinearGradient colors={gradients.page} style={[layout.fill, { paddingTop: insets.top }]}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={layout.fill}>
        {back && topBar}
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={contentStyle}
          >
            {content}
          </ScrollView>
        ) : (
          <View style={[layout.fill, contentStyle]}>{content}</View>
        )}
        {footer && <View style={[styles.footer, styles.gutters, clearance]}>{footer}</View>}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  topBar: { justifyContent: 'space-between', paddingVertical: space.sm },
  heading: { gap: space.xxs },
  gutters: { paddingHorizontal: space.gutter },
  footer: { gap: space.xs, paddingTop: space.sm },
});
