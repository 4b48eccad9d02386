import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { ContentScrollView } from './ContentScrollView';
import { EmptyState } from './EmptyState';

/** An EmptyState that is the whole content of a Screen or a Sheet, and scrolls with large text. */
export function ScrollingEmptyState(props: ComponentProps<typeof EmptyState>) {
  return (
    <ContentScrollView contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ContentScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
