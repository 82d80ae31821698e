import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {AppText, BrandMark, useScreenTitle} from '../../../shared';
import {Colors, Radius, Shadow, Spacing} from '../../../theme';

interface WelcomeCardProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The card in the middle of every screen before sign-in. */
export function WelcomeCard({
  title,
  subtitle,
  children,
}: WelcomeCardProps): ReactElement {
  useScreenTitle(title);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView style={styles.page}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.centre}>
          <View role="main" style={styles.card}>
            <View style={styles.mark}>
              <BrandMark size={48} />
            </View>
            <View>
              <AppText role="heading" size="xxl" bold align="center">
                {title}
              </AppText>
              <AppText soft align="center">
                {subtitle}
              </AppText>
            </View>
            {children}
          </View>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: Colors.page},
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: Spacing.lg,
  },
  card: {
    width: '100%',
    maxWidth: 420,
    gap: Spacing.md,
    padding: Spacing.xxl,
    backgroundColor: Colors.surface,
    borderRadius: Radius.card,
    ...Shadow.medium,
  },
  mark: {
    alignSelf: 'center',
    padding: 14,
    backgroundColor: Colors.primary,
    borderRadius: Radius.round,
  },
});
