import type { DraftSession } from '../draft/DraftSession';
import type { ItemCommand } from './useItemCommands';

export interface ItemCardProps {
  session: DraftSession;
  id: string;
  index: number;
  count: number;
  isExpanded: boolean;
  showsMissingText: boolean;
  onExpand: (id: string | null) => void;
}

export interface ItemFormProps<Item> {
  session: DraftSession;
  item: Item;
  language: string;
  showsMissingText: boolean;
  commands: ItemCommand[];
  /** `getFields` receives the latest item, which can have changed while a picker was open. */
  onChange: (getFields: (item: Item) => Partial<Item>) => void;
  onCollapse: () => void;
}
