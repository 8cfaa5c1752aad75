import Archive from '@lucide/icons/icons/archive';
import ArrowDown from '@lucide/icons/icons/arrow-down';
import ArrowDownAZ from '@lucide/icons/icons/arrow-down-a-z';
import ArrowLeftRight from '@lucide/icons/icons/arrow-left-right';
import ArrowUp from '@lucide/icons/icons/arrow-up';
import BookOpen from '@lucide/icons/icons/book-open';
import Calendar from '@lucide/icons/icons/calendar';
import CalendarClock from '@lucide/icons/icons/calendar-clock';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import CalendarOff from '@lucide/icons/icons/calendar-off';
import Camera from '@lucide/icons/icons/camera';
import ChartColumn from '@lucide/icons/icons/chart-column';
import Check from '@lucide/icons/icons/check';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import ChevronUp from '@lucide/icons/icons/chevron-up';
import ChevronsRight from '@lucide/icons/icons/chevrons-right';
import CircleAlert from '@lucide/icons/icons/circle-exclamation-point';
import Clock from '@lucide/icons/icons/clock';
import CloudCheck from '@lucide/icons/icons/cloud-check';
import CloudOff from '@lucide/icons/icons/cloud-off';
import Copy from '@lucide/icons/icons/copy';
import Ellipsis from '@lucide/icons/icons/ellipsis';
import EllipsisVertical from '@lucide/icons/icons/ellipsis-vertical';
import ExternalLink from '@lucide/icons/icons/external-link';
import FileCheck from '@lucide/icons/icons/file-check';
import FileText from '@lucide/icons/icons/file-text';
import GripVertical from '@lucide/icons/icons/grip-vertical';
import Image from '@lucide/icons/icons/image';
import Lightbulb from '@lucide/icons/icons/lightbulb';
import ListChecks from '@lucide/icons/icons/list-checks';
import LogOut from '@lucide/icons/icons/log-out';
import Mic from '@lucide/icons/icons/mic';
import Minus from '@lucide/icons/icons/minus';
import Pause from '@lucide/icons/icons/pause';
import Pencil from '@lucide/icons/icons/pencil';
import Pin from '@lucide/icons/icons/pin';
import Play from '@lucide/icons/icons/play';
import Plus from '@lucide/icons/icons/plus';
import Presentation from '@lucide/icons/icons/presentation';
import Printer from '@lucide/icons/icons/printer';
import Search from '@lucide/icons/icons/search';
import SendHorizontal from '@lucide/icons/icons/send-horizontal';
import Settings from '@lucide/icons/icons/settings';
import Share from '@lucide/icons/icons/share';
import Sparkles from '@lucide/icons/icons/sparkles';
import Sun from '@lucide/icons/icons/sun';
import Table from '@lucide/icons/icons/table';
import Trash from '@lucide/icons/icons/trash';
import Undo2 from '@lucide/icons/icons/undo-2';
import UserPlus from '@lucide/icons/icons/user-plus';
import Users from '@lucide/icons/icons/users';
import X from '@lucide/icons/icons/x';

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
    today: Sun,
    trash: Trash,
    undo: Undo2,
    up: ArrowUp,
};
