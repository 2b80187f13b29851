// One by one: the package's root would add every icon to the bundle.
import Archive from 'lucide-react-native/icons/archive';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calendar from 'lucide-react-native/icons/calendar';
import ChartBarBig from 'lucide-react-native/icons/chart-bar-big';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileInput from 'lucide-react-native/icons/file-input';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import FolderTree from 'lucide-react-native/icons/folder-tree';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Hash from 'lucide-react-native/icons/hash';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ListX from 'lucide-react-native/icons/list-x';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import Merge from 'lucide-react-native/icons/merge';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Split from 'lucide-react-native/icons/split';
import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import Star from 'lucide-react-native/icons/star';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import {memo} from 'react';
import {ICON_SIZE} from '../../theme/metrics';
import {useColors} from '../../theme/theme';

const ICONS = {
  add: Plus,
  agreement: ChartBarBig,
  alert: CircleAlert,
  archive: Archive,
  back: ChevronLeft,
  backup: Download,
  calendar: Calendar,
  check: Check,
  checked: SquareCheckBig,
  close: X,
  comment: MessageSquareText,
  complete: CircleCheck,
  declined: CircleSlash,
  delete: Trash2,
  disagree: Split,
  down: ChevronDown,
  draft: Layers,
  drag: GripVertical,
  edit: Pencil,
  export: Share,
  file: FileText,
  fix: Wrench,
  flag: Flag,
  forward: ChevronRight,
  importFile: FileInput,
  info: Info,
  insert: ListPlus,
  join: ArrowUpToLine,
  location: MapPin,
  merge: Merge,
  more: Ellipsis,
  moveDown: ArrowDown,
  moveTo: ArrowDownUp,
  moveUp: ArrowUp,
  notes: StickyNote,
  offline: CloudOff,
  open: Circle,
  palette: Palette,
  password: KeyRound,
  praise: Heart,
  priority: ChevronsUp,
  project: BookOpen,
  reader: User,
  readers: Users,
  renumber: Hash,
  restore: RotateCcw,
  search: Search,
  section: ListOrdered,
  select: ListChecks,
  setAside: ListX,
  settings: Settings,
  source: MailOpen,
  star: Star,
  subprojects: FolderTree,
  sync: RefreshCw,
  tag: Tag,
  unchecked: Square,
  up: ChevronUp,
};

const RIGID = {flexShrink: 0};

export default memo(function Icon({
  name,
  tone = 'text',
  size = ICON_SIZE,
  isFilled,
}) {
  const Drawing = ICONS[name];
  const color = useColors()[tone];
  return (
    <Drawing
      aria-hidden
      color={color}
      fill={isFilled ? color : 'none'}
      size={size}
      strokeWidth={1.75}
      style={RIGID}
    />
  );
});
