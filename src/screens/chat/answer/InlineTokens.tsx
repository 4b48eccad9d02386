import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import type { Citation } from '../../../core/chat/Turn';
import { Pressable } from '../../../ui/Pressable';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import type { FontWeight } from '../../../ui/tokens';
import { CitationNumber } from './CitationNumber';
import { getChildTokens, type AnswerToken } from './lexAnswer';
import { useOpenCitation } from './useOpenCitation';

/** Extends the 20-point chip to a 44-point touch target. */
const CHIP_HIT_SLOP = 12;

/** The citations that the markers open. Empty while the answer is being generated. */
export const CitationsContext = createContext<readonly Citation[]>([]);

function CitationChip({ number }: { number: number }) {
  const { t } = useTranslation();
  const openCitation = useOpenCitation();
  const citation = use(CitationsContext).find((candidate) => candidate.number === number);
  return (
    <Pressable
      aria-label={t('chat.citation.marker', { number })}
      hitSlop={CHIP_HIT_SLOP}
      onPress={() => citation && openCitation(citation)}
      style={styles.chip}
    >
      <CitationNumber number={number} isDeleted={citation?.source === null} />
    </Pressable>
  );
}

/** Renders inside a Text. Links and images give only their label, since a model can invent their addresses. */
export function InlineTokens({ tokens, weight }: { tokens: AnswerToken[]; weight?: FontWeight }): ReactNode {
  const { colors } = useTheme();
  return tokens.map((token, index) => {
    switch (token.type) {
      case 'citation':
        return <CitationChip key={index} number={token.number} />;
      case 'br':
        return '\n';
      case 'codespan':
        return (
          <Text key={index} variant="reading" style={[codeStyle, { backgroundColor: colors.fill }]}>
            {token.text}
          </Text>
        );
      case 'strong':
      case 'em': {
        // No italic face is bundled, so emphasis is a heavier weight.
        const innerWeight = token.type === 'strong' ? 'semibold' : (weight ?? 'medium');
        return (
          <Text key={index} variant="reading" weight={innerWeight}>
            <InlineTokens tokens={getChildTokens(token)} weight={innerWeight} />
          </Text>
        );
      }
      case 'link':
        return <InlineTokens key={index} tokens={getChildTokens(token)} weight={weight} />;
      case 'text':
        // A no-break space keeps a chip on the line of its word.
        return tokens[index + 1]?.type === 'citation' ? token.text.replace(/ $/, '\u00a0') : token.text;
      case 'escape':
      case 'image':
        return token.text;
      default:
        return token.raw;
    }
  });
}

export const codeStyle = {
  fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  fontSize: 15,
};

const styles = StyleSheet.create({ chip: { paddingHorizontal: 1 } });
