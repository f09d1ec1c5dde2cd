import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { DiscardDialog } from '../components/DiscardDialog';

/** Asks before the user goes back from a form. Other navigation, as after a save, passes unasked. */
export function DiscardChangesDialog({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') setBlockedAction(action);
    else navigation.dispatch(action);
  });

  return (
    <DiscardDialog
      visible={blockedAction !== null}
      onDiscard={() => blockedAction && navigation.dispatch(blockedAction)}
      onKeepEditing={() => setBlockedAction(null)}
    />
  );
}
