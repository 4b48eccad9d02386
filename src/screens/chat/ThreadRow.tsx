import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import type { Thread } from '../../core/chat/threadStore';
import { useAppNavigation } from '../../state/routes';
import { useFormatters } from '../../state/useFormatters';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import type { RowPosition } from '../../ui/rowPosition';
import { SwipeableRow } from '../../ui/SwipeableRow';
import { Text } from '../../ui/Text';
import { useScopeLabel } from './useScopeLabel';

interface ThreadRowProps extends RowPosition {
  thread: Thread;
  onOpenMenu(): void;
  onDelete(): void;
}

export function ThreadRow({ thread, onOpenMenu, onDelete, ...position }: ThreadRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDay } = useFormatters();
  const { icon, label, isDeleted } = useScopeLabel(thread.scope);
  const isScoped = thread.scope.kind !== 'all';

  return (
    <SwipeableRow {...position} deleteLabel={t('common.delete')} onDelete={onDelete}>
      <ListRow
        {...position}
        title={thread.title}
        subtitle={
          <Text variant="secondary" color="secondaryText" numberOfLines={2}>
            {t('chat.thread.subtitle', { scope: label, day: formatDay(thread.updatedAt) })}
          </Text>
        }
        leading={<IconTile icon={isScoped ? icon : MessageCircle} tone={isDeleted ? 'neutral' : 'accent'} />}
        onPress={() => navigation.navigate('Conversation', { threadId: thread.id })}
        onLongPress={onOpenMenu}
        accessory={
          <IconButton
            icon={Ellipsis}
            color="secondaryText"
            label={t('chat.thread.options', { title: thread.title })}
            onPress={onOpenMenu}
          />
        }
      />
    </SwipeableRow>
  );
}
