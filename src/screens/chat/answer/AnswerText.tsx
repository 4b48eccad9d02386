import type { Tokens } from 'marked';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { radii, spacing, type FontWeight } from '../../../ui/tokens';
import { codeStyle, InlineTokens } from './InlineTokens';
import { getChildTokens, lexAnswer, type AnswerToken } from './lexAnswer';

const BULLET = '•';

function Paragraph({ token, weight }: { token: object; weight?: FontWeight }) {
  return (
    <Text variant="reading" weight={weight}>
      <InlineTokens tokens={getChildTokens(token)} weight={weight} />
    </Text>
  );
}

function List({ list }: { list: Tokens.List }) {
  return list.items.map((item, index) => (
    <View key={index} style={styles.row}>
      <Text variant="reading" color="secondaryText" tabular>
        {list.ordered ? `${Number(list.start) + index}.` : BULLET}
      </Text>
      <View style={styles.cell}>
        <Blocks tokens={getChildTokens(item)} />
      </View>
    </View>
  ));
}

function Table({ table }: { table: Tokens.Table }) {
  const { colors } = useTheme();
  return [table.header, ...table.rows].map((cells, rowIndex) => (
    <View key={rowIndex} style={[styles.row, styles.tableRow, { borderColor: colors.border }]}>
      {cells.map((cell, cellIndex) => (
        <View key={cellIndex} style={styles.cell}>
          <Paragraph token={cell} weight={cell.header ? 'semibold' : undefined} />
        </View>
      ))}
    </View>
  ));
}

function Block({ token }: { token: AnswerToken }) {
  const { colors } = useTheme();
  switch (token.type) {
    case 'paragraph':
    case 'text':
      return <Paragraph token={token} />;
    case 'heading':
      return <Paragraph token={token} weight="bold" />;
    case 'list':
      return (
        <View style={styles.group}>
          <List list={token} />
        </View>
      );
    case 'table':
      return (
        <View style={styles.group}>
          <Table table={token} />
        </View>
      );
    case 'blockquote':
      return (
        <View style={[styles.quote, { borderColor: colors.border }]}>
          <Blocks tokens={getChildTokens(token)} />
        </View>
      );
    case 'code':
      return (
        <View style={[styles.code, { backgroundColor: colors.fill }]}>
          <Text style={codeStyle}>{token.text}</Text>
        </View>
      );
    default:
      return null;
  }
}

// While an answer streams, only its last block changes.
const MemoizedBlock = memo(Block, (previous, next) => previous.token.raw === next.token.raw);

function Blocks({ tokens }: { tokens: AnswerToken[] }) {
  return tokens.map((token, index) => <MemoizedBlock key={index} token={token} />);
}

/** Renders Markdown with citation chips. It loads nothing, and only the chips can be pressed. */
export function AnswerText({ text }: { text: string }) {
  const tokens = useMemo(() => lexAnswer(text), [text]);
  if (tokens.length === 0) return null;
  return (
    <View style={styles.answer}>
      <Blocks tokens={tokens} />
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: spacing.md },
  group: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  tableRow: { paddingBottom: spacing.xs, borderBottomWidth: 1 },
  cell: { flex: 1 },
  quote: { gap: spacing.sm, paddingLeft: spacing.md, borderLeftWidth: 3 },
  code: { padding: spacing.md, borderRadius: radii.tile },
});
