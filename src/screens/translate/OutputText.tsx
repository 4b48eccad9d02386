import type { LanguageCode } from '../../core/translation/languages';
import { Text } from '../../ui/Text';

/** Longer output is set for reading, not for showing to someone. */
const MAX_PROMINENT_LENGTH = 140;

interface OutputTextProps {
  text: string;
  language: LanguageCode;
}

export function OutputText({ text, language }: OutputTextProps) {
  const isProminent = text.length <= MAX_PROMINENT_LENGTH;
  return (
    <Text
      selectable
      variant={isProminent ? 'title' : 'reading'}
      weight={isProminent ? 'semibold' : 'medium'}
      accessibilityLanguage={language}
    >
      {text}
    </Text>
  );
}
