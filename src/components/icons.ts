import Archive from 'lucide-react-native/icons/archive';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Compass from 'lucide-react-native/icons/compass';
import Copy from 'lucide-react-native/icons/copy';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Minus from 'lucide-react-native/icons/minus';
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Square from 'lucide-react-native/icons/square';
import Sun from 'lucide-react-native/icons/sun';
import Target from 'lucide-react-native/icons/target';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Volume2 from 'lucide-react-native/icons/volume-2';
import X from 'lucide-react-native/icons/x';

export const ICONS = {
  archive: Archive,
  arrowEnd: ArrowRight,
  arrowOut: ArrowUpRight,
  bell: Bell,
  bookOpen: BookOpen,
  bookmark: Bookmark,
  check: Check,
  chevronEnd: ChevronRight,
  chevronStart: ChevronLeft,
  circle: Circle,
  circleAlert: CircleAlert,
  circleCheck: CircleCheck,
  circleX: CircleX,
  clock: Clock,
  close: X,
  compass: Compass,
  copy: Copy,
  creditCard: CreditCard,
  ellipsis: Ellipsis,
  eye: Eye,
  eyeOff: EyeOff,
  fileText: FileText,
  flag: Flag,
  flame: Flame,
  grid: LayoutGrid,
  info: Info,
  languages: Languages,
  library: LibraryBig,
  lock: Lock,
  lockOpen: LockOpen,
  minus: Minus,
  palette: Palette,
  pencil: Pencil,
  plus: Plus,
  scale: Scale,
  search: Search,
  settings: Settings,
  share: Share,
  shield: ShieldCheck,
  speaker: Volume2,
  stop: Square,
  sun: Sun,
  target: Target,
  thumbsDown: ThumbsDown,
  trash: Trash2,
  undo: Undo2,
} as const;

export type IconName = keyof typeof ICONS;

/** The icons that are mirrored in a right-to-left layout. */
export const DIRECTIONAL_ICONS: readonly IconName[] = [
  'arrowEnd',
  'arrowOut',
  'chevronEnd',
  'chevronStart',
  'speaker',
  'undo',
];
