import AccountVoice from "@mdi/svg/svg/account-voice.svg";
import AlertCircleOutline from "@mdi/svg/svg/alert-circle-outline.svg";
import ArrowLeft from "@mdi/svg/svg/arrow-left.svg";
import BellOutline from "@mdi/svg/svg/bell-outline.svg";
import BookOpenPageVariant from "@mdi/svg/svg/book-open-page-variant.svg";
import BookSearch from "@mdi/svg/svg/book-search.svg";
import CameraOutline from "@mdi/svg/svg/camera-outline.svg";
import Cards from "@mdi/svg/svg/cards.svg";
import ChartBox from "@mdi/svg/svg/chart-box.svg";
import Check from "@mdi/svg/svg/check.svg";
import ChevronLeft from "@mdi/svg/svg/chevron-left.svg";
import ChevronRight from "@mdi/svg/svg/chevron-right.svg";
import ClockOutline from "@mdi/svg/svg/clock-outline.svg";
import Close from "@mdi/svg/svg/close.svg";
import CloudOffOutline from "@mdi/svg/svg/cloud-off-outline.svg";
import Cog from "@mdi/svg/svg/cog.svg";
import ContentPaste from "@mdi/svg/svg/content-paste.svg";
import Creation from "@mdi/svg/svg/creation.svg";
import FileDocumentOutline from "@mdi/svg/svg/file-document-outline.svg";
import Fire from "@mdi/svg/svg/fire.svg";
import FlagOutline from "@mdi/svg/svg/flag-outline.svg";
import FormTextbox from "@mdi/svg/svg/form-textbox.svg";
import ImageOutline from "@mdi/svg/svg/image-outline.svg";
import InformationOutline from "@mdi/svg/svg/information-outline.svg";
import KeyboardOutline from "@mdi/svg/svg/keyboard-outline.svg";
import LockOutline from "@mdi/svg/svg/lock-outline.svg";
import Logout from "@mdi/svg/svg/logout.svg";
import Magnify from "@mdi/svg/svg/magnify.svg";
import MenuDown from "@mdi/svg/svg/menu-down.svg";
import PencilOutline from "@mdi/svg/svg/pencil-outline.svg";
import SchoolOutline from "@mdi/svg/svg/school-outline.svg";
import StarOutline from "@mdi/svg/svg/star-outline.svg";
import Star from "@mdi/svg/svg/star.svg";
import ThemeLightDark from "@mdi/svg/svg/theme-light-dark.svg";
import Translate from "@mdi/svg/svg/translate.svg";
import TrashCanOutline from "@mdi/svg/svg/trash-can-outline.svg";
import TrayArrowDown from "@mdi/svg/svg/tray-arrow-down.svg";
import TrayArrowUp from "@mdi/svg/svg/tray-arrow-up.svg";
import TrophyOutline from "@mdi/svg/svg/trophy-outline.svg";
import Undo from "@mdi/svg/svg/undo.svg";
import VectorLink from "@mdi/svg/svg/vector-link.svg";
import VolumeHigh from "@mdi/svg/svg/volume-high.svg";
import Waveform from "@mdi/svg/svg/waveform.svg";
import WeatherNight from "@mdi/svg/svg/weather-night.svg";
import WeatherSunsetUp from "@mdi/svg/svg/weather-sunset-up.svg";
import WeightLifter from "@mdi/svg/svg/weight-lifter.svg";
import { View } from "react-native";

import { usePalette } from "@/src/lib/contexts/theme-context";
import type { ColorName } from "@/src/lib/themes";

// Icons are imported one by one, so the bundle holds only those in use.
const ICONS = {
  about: InformationOutline,
  back: ArrowLeft,
  camera: CameraOutline,
  check: Check,
  close: Close,
  cloze: FormTextbox,
  dailyTime: ClockOutline,
  delete: TrashCanOutline,
  dropdown: MenuDown,
  edit: PencilOutline,
  error: AlertCircleOutline,
  export: TrayArrowUp,
  generate: Creation,
  home: BookSearch,
  import: TrayArrowDown,
  interfaceLanguage: Translate,
  license: FileDocumentOutline,
  locked: LockOutline,
  longestStreak: TrophyOutline,
  matching: VectorLink,
  nativeLanguage: AccountVoice,
  next: ChevronRight,
  offline: CloudOffOutline,
  paste: ContentPaste,
  photoLibrary: ImageOutline,
  play: VolumeHigh,
  practice: WeightLifter,
  previous: ChevronLeft,
  progress: ChartBox,
  quietEnd: WeatherSunsetUp,
  quietStart: WeatherNight,
  read: BookOpenPageVariant,
  reminder: BellOutline,
  report: FlagOutline,
  saved: Star,
  search: Magnify,
  settings: Cog,
  signOut: Logout,
  streak: Fire,
  targetLanguage: SchoolOutline,
  theme: ThemeLightDark,
  tones: Waveform,
  typing: KeyboardOutline,
  undo: Undo,
  unsaved: StarOutline,
  words: Cards,
};

export type IconName = keyof typeof ICONS;

type Props = { name: IconName; color?: ColorName; size?: number };

export function Icon({ name, color = "secondaryText", size = 24 }: Props) {
  const palette = usePalette();
  const SvgIcon = ICONS[name];
  return (
    <View aria-hidden>
      <SvgIcon width={size} height={size} fill={palette[color]} />
    </View>
  );
}
