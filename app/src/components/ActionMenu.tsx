import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Action } from './Banner';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction extends Action {
  icon: IconName;
  description?: string;
  destructive?: boolean;
}

interface ActionMenuProps {
  /** Names the subject of the actions, at the top of the sheet. */
  title: string;
  actions: readonly MenuAction[];
  /** Defaults to "More actions for {title}". */
  accessibilityLabel?: string;
}

/** A three-dot button that opens its actions in a sheet, within thumb reach. */
export function ActionMenu({ title, actions, accessibilityLabel }: ActionMenuProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="dots-vertical"
        accessibilityLabel={accessibilityLabel ?? t('common.moreActionsFor', { title })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <View>
          {actions.map(({ label, description, icon, destructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={description}
              accessibilityLabel={label}
              icon={icon}
              destructive={destructive}
              trailing={null}
              onPress={() => {
                setIsOpen(false);
                onPress();
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
