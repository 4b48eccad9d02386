import AudioLines from 'lucide-react-native/icons/audio-lines';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';

import type { SourceKind } from '../core/database/tables/knowledge';
import { IconTile, type IconTileProps } from '../ui/IconTile';

export const SOURCE_KIND_TILES = {
  text: { icon: TextAlignStart, tone: 'info' },
  pdf: { icon: FileText, tone: 'info' },
  image: { icon: Image, tone: 'violet' },
  note: { icon: NotebookPen, tone: 'warning' },
  recording: { icon: AudioLines, tone: 'accent' },
} satisfies Record<SourceKind, IconTileProps>;

export function SourceKindTile({ kind, size }: { kind: SourceKind; size?: number }) {
  return <IconTile {...SOURCE_KIND_TILES[kind]} size={size} />;
}
