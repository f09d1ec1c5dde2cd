import { useState } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';

import type { DevTools } from '../preview/DevTools';
import type { ServerName } from '../servers/control/controlClient';
import { InboxSection } from './InboxSection';
import { PanelButton, PanelSection, PanelSwitch, PanelText } from './PanelControls';
import { controlClient, useControlState } from './useControlState';

const FAULT_SWITCHES: { serverName: ServerName; label: string }[] = [
  { serverName: 'ai', label: 'AI fails' },
  { serverName: 'objectStore', label: 'Media store fails' },
  { serverName: 'mail', label: 'Mail fails' },
];

interface DevPanelProps {
  /** Returns undefined while the app is loading. */
  getDevTools(): DevTools | undefined;
  onOpenLink(url: string): void;
}

export function DevPanel({ getDevTools, onOpenLink }: DevPanelProps) {
  const { logins, faults, messages, isReachable, refresh } = useControlState();
  const [switchState, setSwitchState] = useState(() => getDevTools()?.getSwitches());
  const [errorMessage, setErrorMessage] = useState('');

  async function runAction(action: (tools: DevTools) => unknown) {
    const tools = getDevTools();
    if (!tools) return setErrorMessage('The app is still loading.');
    try {
      await action(tools);
      setErrorMessage('');
    } catch (error) {
      setErrorMessage(String(error));
    }
    setSwitchState(tools.getSwitches());
    await refresh();
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {!isReachable && <PanelText isError>The dev stack does not answer. Run npm run dev.</PanelText>}
      {errorMessage ? <PanelText isError>{errorMessage}</PanelText> : null}
      <PanelSection title="Test logins">
        {logins.map(({ label, description, userId }) => (
          <PanelButton
            key={userId}
            label={label}
            description={description}
            onPress={() => runAction((tools) => tools.signInAs(userId))}
          />
        ))}
        <PanelButton
          label="New account"
          description="No name and no organisation yet"
          onPress={() =>
            runAction(async (tools) => tools.signInAs((await controlClient.createAccount()).userId))
          }
        />
        <PanelButton label="Sign out" onPress={() => runAction((tools) => tools.signOut())} />
      </PanelSection>
      <PanelSection title="Switches">
        <PanelSwitch
          label="Offline"
          isOn={switchState?.isOffline ?? false}
          onChange={(isOn) => runAction((tools) => tools.setOffline(isOn))}
        />
        <PanelSwitch
          label="Mobile data"
          isOn={switchState?.isOnMobileData ?? false}
          onChange={(isOn) => runAction((tools) => tools.setMobileData(isOn))}
        />
        {FAULT_SWITCHES.map(({ serverName, label }) => (
          <PanelSwitch
            key={serverName}
            label={label}
            isOn={faults[serverName] === 'fail'}
            onChange={(isOn) => runAction(() => controlClient.setFault(serverName, isOn ? 'fail' : 'none'))}
          />
        ))}
        {Platform.OS === 'web' && (
          <PanelSwitch
            label="200% text"
            isOn={switchState?.fontScale === 2}
            onChange={(isOn) => runAction((tools) => tools.setFontScale(isOn ? 2 : 1))}
          />
        )}
      </PanelSection>
      <InboxSection messages={messages} onOpenLink={onOpenLink} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: 16 } });
