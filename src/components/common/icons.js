import Archive from 'lucide-react-native/icons/archive';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Camera from 'lucide-react-native/icons/camera';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileText from 'lucide-react-native/icons/file-text';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Image from 'lucide-react-native/icons/image';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LogOut from 'lucide-react-native/icons/log-out';
import Mic from 'lucide-react-native/icons/mic';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Presentation from 'lucide-react-native/icons/presentation';
import Printer from 'lucide-react-native/icons/printer';
import Search from 'lucide-react-native/icons/search';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import Table from 'lucide-react-native/icons/table';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';

export const ICONS = {
    addPerson: UserPlus,
    alert: CircleAlert,
    archive: Archive,
    back: ChevronLeft,
    book: BookOpen,
    calendar: Calendar,
    calendarClock: CalendarClock,
    calendarOff: CalendarOff,
    camera: Camera,
    chart: ChartColumn,
    check: Check,
    clock: Clock,
    close: X,
    cloud: CloudCheck,
    cloudOff: CloudOff,
    collapse: ChevronUp,
    copy: Copy,
    courses: Users,
    down: ArrowDown,
    edit: Pencil,
    excused: FileCheck,
    expand: ChevronDown,
    file: FileText,
    forward: ChevronRight,
    grip: GripVertical,
    hint: Lightbulb,
    image: Image,
    link: ExternalLink,
    menu: Ellipsis,
    mic: Mic,
    minus: Minus,
    more: EllipsisVertical,
    pause: Pause,
    pin: Pin,
    planner: CalendarDays,
    play: Play,
    plus: Plus,
    printer: Printer,
    pushBack: ChevronsRight,
    search: Search,
    send: SendHorizontal,
    settings: Settings,
    share: Share,
    signOut: LogOut,
    slides: Presentation,
    sort: ArrowDownAZ,
    sparkles: Sparkles,
    swap: ArrowLeftRight,
    table: Table,
    tasks: ListChecks,
    template: LayoutTemplate,
    today: Sun,
    trash: Trash,
    undo: Undo2,
    up: ArrowUp,
};
