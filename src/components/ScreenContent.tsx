import type { ReactNode, Ref } from 'react';
import { FlatList, ScrollView, StyleSheet, View, type FlatListProps } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { SPACING } from '../theme/scales';
import { AppText } from './AppText';

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
}

function ScreenTitle({ title, subtitle }: ScreenTitleProps) {
  useAnnouncement(title);
  return (
    <View style={styles.title}>
      <AppText role="heading" variant="title" numberOfLines={2}>
        {title}
      </AppText>
      {subtitle ? <AppText color="secondaryText">{subtitle}</AppText> : null}
    </View>
  );
}

interface ScreenScrollViewProps extends Partial<ScreenTitleProps> {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** A screen's body. The title scrolls with it, which leaves room on a short window. */
export function ScreenScrollView({ title, subtitle, children, ref }: ScreenScrollViewProps) {
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {title ? <ScreenTitle title={title} subtitle={subtitle} /> : null}
      {children}
    </ScrollView>
  );
}

interface ScreenListProps<Item> extends ScreenTitleProps, FlatListProps<Item> {
  /** Rendered between the title and the first item. */
  header?: ReactNode;
  ref?: Ref<FlatList<Item>>;
}

/** A screen's body as a virtualised list. */
export function ScreenList<Item>({ title, subtitle, header, ...listProps }: ScreenListProps<Item>) {
  return (
    <FlatList
      initialNumToRender={14}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          <ScreenTitle title={title} subtitle={subtitle} />
          {header}
        </>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  title: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
});
