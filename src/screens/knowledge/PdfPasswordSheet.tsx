import { useTranslation } from 'react-i18next';

import { TextPromptSheet } from '../../ui/TextPromptSheet';

interface PdfPasswordSheetProps {
  visible: boolean;
  documentName: string;
  error: string | null;
  loading: boolean;
  onSubmit: (password: string) => void;
  onClose: () => void;
}

export function PdfPasswordSheet({ documentName, ...sheetProps }: PdfPasswordSheetProps) {
  const { t } = useTranslation();
  return (
    <TextPromptSheet
      {...sheetProps}
      title={t('knowledge.password.title')}
      message={t('knowledge.password.message', { name: documentName })}
      label={t('knowledge.password.label')}
      submitLabel={t('knowledge.password.submit')}
      inputProps={{ secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false }}
    />
  );
}
