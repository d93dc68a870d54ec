// One import to an icon: the package's index would put several thousand of them in the bundle.
import Activity01Icon from "@hugeicons/core-free-icons/Activity01Icon";
import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import ArrowDataTransferHorizontalIcon from "@hugeicons/core-free-icons/ArrowDataTransferHorizontalIcon";
import ArrowDataTransferVerticalIcon from "@hugeicons/core-free-icons/ArrowDataTransferVerticalIcon";
import ArrowDown02Icon from "@hugeicons/core-free-icons/ArrowDown02Icon";
import ArrowExpand01Icon from "@hugeicons/core-free-icons/ArrowExpand01Icon";
import ArrowLeft01Icon from "@hugeicons/core-free-icons/ArrowLeft01Icon";
import ArrowLeft02Icon from "@hugeicons/core-free-icons/ArrowLeft02Icon";
import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon";
import ArrowUp02Icon from "@hugeicons/core-free-icons/ArrowUp02Icon";
import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import CheckmarkCircle02Icon from "@hugeicons/core-free-icons/CheckmarkCircle02Icon";
import CommandIcon from "@hugeicons/core-free-icons/CommandIcon";
import ComputerIcon from "@hugeicons/core-free-icons/ComputerIcon";
import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon";
import HelpCircleIcon from "@hugeicons/core-free-icons/HelpCircleIcon";
import InformationCircleIcon from "@hugeicons/core-free-icons/InformationCircleIcon";
import KeyboardIcon from "@hugeicons/core-free-icons/KeyboardIcon";
import KeyboardOffIcon from "@hugeicons/core-free-icons/KeyboardOffIcon";
import LaptopIcon from "@hugeicons/core-free-icons/LaptopIcon";
import Logout03Icon from "@hugeicons/core-free-icons/Logout03Icon";
import MirroringScreenIcon from "@hugeicons/core-free-icons/MirroringScreenIcon";
import MoreHorizontalIcon from "@hugeicons/core-free-icons/MoreHorizontalIcon";
import OptionIcon from "@hugeicons/core-free-icons/OptionIcon";
import PencilEdit02Icon from "@hugeicons/core-free-icons/PencilEdit02Icon";
import ScreenRotationIcon from "@hugeicons/core-free-icons/ScreenRotationIcon";
import Settings01Icon from "@hugeicons/core-free-icons/Settings01Icon";
import SparklesIcon from "@hugeicons/core-free-icons/SparklesIcon";
import SquareLock02Icon from "@hugeicons/core-free-icons/SquareLock02Icon";
import SmartPhone01Icon from "@hugeicons/core-free-icons/SmartPhone01Icon";
import Tablet01Icon from "@hugeicons/core-free-icons/Tablet01Icon";
import Task01Icon from "@hugeicons/core-free-icons/Task01Icon";
import TaskDone01Icon from "@hugeicons/core-free-icons/TaskDone01Icon";
import TaskRemove01Icon from "@hugeicons/core-free-icons/TaskRemove01Icon";
import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import Touchpad01Icon from "@hugeicons/core-free-icons/Touchpad01Icon";
import ViewIcon from "@hugeicons/core-free-icons/ViewIcon";
import ViewOffSlashIcon from "@hugeicons/core-free-icons/ViewOffSlashIcon";
import VolumeHighIcon from "@hugeicons/core-free-icons/VolumeHighIcon";
import VolumeOffIcon from "@hugeicons/core-free-icons/VolumeOffIcon";
import Wifi01Icon from "@hugeicons/core-free-icons/Wifi01Icon";
import WifiOff01Icon from "@hugeicons/core-free-icons/WifiOff01Icon";

export const ICONS = {
  add: Add01Icon,
  back: ArrowLeft02Icon,
  check: Tick02Icon,
  chevron: ArrowRight01Icon,
  chevronLeft: ArrowLeft01Icon,
  clipboard: Task01Icon,
  clipboardDone: TaskDone01Icon,
  clipboardOff: TaskRemove01Icon,
  close: Cancel01Icon,
  command: CommandIcon,
  delete: Delete02Icon,
  display: ComputerIcon,
  down: ArrowDown02Icon,
  edit: PencilEdit02Icon,
  error: AlertCircleIcon,
  help: HelpCircleIcon,
  hide: ViewOffSlashIcon,
  info: InformationCircleIcon,
  keyboard: KeyboardIcon,
  keyboardOff: KeyboardOffIcon,
  larger: ArrowExpand01Icon,
  leave: Logout03Icon,
  lock: SquareLock02Icon,
  mac: LaptopIcon,
  mirror: MirroringScreenIcon,
  more: MoreHorizontalIcon,
  muted: VolumeOffIcon,
  network: Wifi01Icon,
  noNetwork: WifiOff01Icon,
  rotate: ScreenRotationIcon,
  phone: SmartPhone01Icon,
  scroll: ArrowDataTransferVerticalIcon,
  settings: Settings01Icon,
  sharp: SparklesIcon,
  show: ViewIcon,
  sound: VolumeHighIcon,
  standIn: OptionIcon,
  stats: Activity01Icon,
  success: CheckmarkCircle02Icon,
  swap: ArrowDataTransferHorizontalIcon,
  tablet: Tablet01Icon,
  trackpad: Touchpad01Icon,
  up: ArrowUp02Icon,
  warning: Alert02Icon,
};
