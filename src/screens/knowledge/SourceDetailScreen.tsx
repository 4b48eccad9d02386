import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Source } from '../../core/knowledge/sourceQueries';
import { hasEditableBody, hasSearchableBody } from '../../core/knowledge/sourceRules';
import { useSource } from '../../state/queries/knowledge';
import { useAppNavigation, type RootRoutes, type ScreenProps } from '../../state/routes';
import { useServices } from '../../state/services';
import { useAction, useShowFailure } from '../../state/useAction';
import { useBackButton } from '../../state/useBackButton';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { Screen } from '../../ui/Screen';
import { useIsLandscapePhone } from '../../ui/useIsLandscapePhone';
import { PdfSourceContent } from './detail/PdfSourceContent';
import { ZoomableImage } from './detail/SourceImage';
import { SourceSheets, type SourceSheetName } from './detail/SourceSheets';
import { TextSourceContent } from './detail/TextSourceContent';
import { SourceUnavailable } from './SourceUnavailable';

function SourceDetail({ source, params }: { source: Source; params: RootRoutes['SourceDetail'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { knowledge } = useServices();
  const showFailure = useShowFailure();
  const isLandscapePhone = useIsLandscapePhone();
  const [openSheet, setOpenSheet] = useState<SourceSheetName | null>(null);
  const [isImageEnlarged, setIsImageEnlarged] = useState(false);
  const [initialBodyVersion] = useState(source.bodyVersion);
  const { id: sourceId, filePath } = source;

  // An edit moves the text under the offsets.
  const { startOffset: start = 0, endOffset: end = 0 } = params;
  const markedRange = end > start && source.bodyVersion === initialBodyVersion ? { start, end } : null;

  const editText = useAction(async () => {
    if (await knowledge.isTooLongToEdit(sourceId)) showFailure('text_too_long_to_edit');
    else navigation.navigate('NoteEditor', { sourceId });
  });
  const contentProps = { source, markedRange, onOpenSheet: setOpenSheet, onEditText: editText.run };
  const closeImage = () => setIsImageEnlarged(false);
  useBackButton(isImageEnlarged ? closeImage : undefined);

  const canAsk = hasSearchableBody(source);
  const askProps = {
    icon: MessageCircle,
    label: t('knowledge.detail.ask'),
    onPress: () => navigation.navigate('Conversation', { scope: { kind: 'source', sourceId } }),
  };

  if (isImageEnlarged && filePath) {
    return (
      <Screen
        background="surface"
        header={<NavigationHeader leading="close" title={source.title} onBack={closeImage} />}
      >
        <ZoomableImage filePath={filePath} label={source.title} />
      </Screen>
    );
  }

  return (
    <Screen
      list
      background="surface"
      header={
        <NavigationHeader
          scrolledTitle={source.title}
          title={source.kind === 'pdf' ? source.title : undefined}
          onBack={navigation.goBack}
          actions={
            <>
              {canAsk && isLandscapePhone && <IconButton {...askProps} variant="accent" />}
              {hasEditableBody(source) && (
                <IconButton
                  icon={Pencil}
                  iconSize={20}
                  label={t('knowledge.detail.editText')}
                  onPress={editText.run}
                />
              )}
              <IconButton
                icon={Ellipsis}
                label={t('common.moreOptions')}
                onPress={() => setOpenSheet('menu')}
              />
            </>
          }
        />
      }
      footer={canAsk && !isLandscapePhone && <Button {...askProps} />}
    >
      {source.kind === 'pdf' && filePath ? (
        <PdfSourceContent {...contentProps} filePath={filePath} citedPageNumber={params.pageNumber} />
      ) : (
        <TextSourceContent {...contentProps} onEnlargeImage={() => setIsImageEnlarged(true)} />
      )}
      <SourceSheets source={source} openSheet={openSheet} onOpenSheet={setOpenSheet} />
    </Screen>
  );
}

export function SourceDetailScreen({ route: { params } }: ScreenProps<'SourceDetail'>) {
  const query = useSource(params.sourceId);
  if (!query.data) return <SourceUnavailable query={query} />;
  // Navigating to the open screen with another source or passage starts from a clean state.
  return <SourceDetail key={JSON.stringify(params)} source={query.data} params={params} />;
}
