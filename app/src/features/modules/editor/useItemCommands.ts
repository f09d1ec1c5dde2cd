import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { IconName } from '../../../components/Icon';
import { showToast } from '../../../components/showToast';
import type { ItemActions } from '../draft/itemActions';

export interface ItemCommand {
  name: 'moveUp' | 'moveDown' | 'delete';
  label: string;
  icon: IconName;
  isEnabled: boolean;
  run(): void;
}

/** Returns a function that lists the commands to reorder and delete an item without dragging. */
export function useItemCommands<Item extends { id: string }>(
  stage: 'steps' | 'quiz',
  actions: ItemActions<Item>,
) {
  const { t } = useTranslation();

  return (item: Item, index: number, count: number): ItemCommand[] => {
    function moveItem(newIndex: number) {
      actions.move(item.id, newIndex);
      AccessibilityInfo.announceForAccessibility(
        t('modules.editor.moved', { number: newIndex + 1, total: count }),
      );
    }

    function restoreItem() {
      if (!actions.insert(item, index)) showToast(t(`modules.${stage}.full`), { tone: 'danger' });
    }

    function deleteItem() {
      actions.remove(item.id);
      showToast(t(`modules.${stage}.deleted`), {
        tone: 'info',
        action: { label: t('common.undo'), onPress: restoreItem },
      });
    }

    return [
      {
        name: 'moveUp',
        label: t('modules.editor.moveUp'),
        icon: 'arrow-up',
        isEnabled: index > 0,
        run: () => moveItem(index - 1),
      },
      {
        name: 'moveDown',
        label: t('modules.editor.moveDown'),
        icon: 'arrow-down',
        isEnabled: index < count - 1,
        run: () => moveItem(index + 1),
      },
      {
        name: 'delete',
        label: t(`modules.${stage}.delete`),
        icon: 'trash-can-outline',
        isEnabled: true,
        run: deleteItem,
      },
    ];
  };
}
