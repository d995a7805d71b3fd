export { Accordion } from './Accordion';
export { AppText, type AppTextProps } from './AppText';
export { Avatar } from './Avatar';
export { Badge } from './Badge';
export type { Action } from '@/lib/controls';
export { Button, type ButtonProps } from './Button';
export { Card, NavyCard } from './Card';
export { ChoiceCard } from './ChoiceCard';
export { Columns } from './Columns';
export { confirm } from '@/lib/confirm';
export { CountedTabs } from './CountedTabs';
export { type Fact, Facts, type Price, PriceRows } from './Facts';
export { Grid } from './Grid';
export type { IconName } from '@/constants/icons';
export { Icon } from './Icon';
export { IconButton } from './IconButton';
export { IconSquare, SideIcon } from './IconSquare';
export { ListScreen } from './ListScreen';
export { HelpBanner, Notice } from './Notice';
export type { Option } from '@/lib/controls';
export { Pills } from './Pills';
export { ProgressBar } from './ProgressBar';
export { RecordHeading } from './RecordHeading';
export { ListRow, RowGroup, SwitchRow } from './Rows';
export { Screen } from './Screen';
export { SearchBar } from './SearchBar';
export { SectionCard, SectionHeading } from './Section';
export { Sheet } from './Sheet';
export { SplitRow } from './SplitRow';
export { Divider, Row, Stack } from './Stack';
export {
  EmptyState,
  type EmptyStateProps,
  ErrorState,
  hasUsableData,
  LoadingState,
  QueryState,
} from './States';
export { StatusChip } from './StatusChip';
export { ActionTile, FigureTile } from './Tiles';
export { toast } from '@/lib/toast';
export { Touchable } from './Touchable';
