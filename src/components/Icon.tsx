import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Coins from 'lucide-react-native/icons/coins';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Folder from 'lucide-react-native/icons/folder';
import Hash from 'lucide-react-native/icons/hash';
import Image from 'lucide-react-native/icons/image';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Lock from 'lucide-react-native/icons/lock';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Search from 'lucide-react-native/icons/search';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { memo } from 'react';
import { View } from 'react-native';
import type { Palette } from '../design/palettes';
import { usePalette } from '../design/theme';

// Imported one by one, because the package's index would bundle every icon it has.
const ICONS = {
  add: Plus,
  alert: CircleAlert,
  back: ArrowLeft,
  business: Store,
  check: Check,
  close: X,
  copy: Copy,
  csv: FileSpreadsheet,
  customer: User,
  customers: Users,
  defaults: Coins,
  delete: Trash,
  down: ArrowDown,
  edit: Pencil,
  filter: ListFilter,
  folder: Folder,
  info: Info,
  language: Languages,
  lock: Lock,
  logo: Image,
  minus: Minus,
  next: ChevronRight,
  number: Hash,
  preview: Eye,
  print: Printer,
  privacy: ShieldCheck,
  pro: Sparkles,
  receipt: ReceiptText,
  restore: ArchiveRestore,
  retry: RotateCcw,
  save: Download,
  search: Search,
  settings: Settings2,
  share: Share2,
  template: LayoutTemplate,
  up: ArrowUp,
  zoomIn: ZoomIn,
  zoomOut: ZoomOut,
};

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  color: keyof Palette;
  size?: number;
}

/** Hidden from screen readers: whatever holds it says what it means. */
export const Icon = memo(function Icon({ name, color, size = 20 }: IconProps) {
  const Shape = ICONS[name];
  return (
    <View aria-hidden>
      <Shape size={size} color={usePalette()[color]} />
    </View>
  );
});
