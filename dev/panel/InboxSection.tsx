import { useState } from 'react';
import { View } from 'react-native';

import type { MailMessage } from '../servers/mail/mailMessage';
import { PanelButton, PanelSection, PanelText } from './PanelControls';

const VISIBLE_MESSAGE_COUNT = 5;

export function InboxSection({
  messages,
  onOpenLink,
}: {
  messages: MailMessage[];
  onOpenLink(url: string): void;
}) {
  const [expandedId, setExpandedId] = useState<string>();

  return (
    <PanelSection title="Inbox">
      {messages.length === 0 && <PanelText>No messages yet.</PanelText>}
      {messages.slice(0, VISIBLE_MESSAGE_COUNT).map(({ id, subject, to, text, links: [link] }) => (
        <View key={id}>
          <PanelButton
            label={subject}
            description={to.join(', ')}
            onPress={() => setExpandedId(id === expandedId ? undefined : id)}
          />
          {id === expandedId && link && (
            <PanelButton label="Open link in the app →" onPress={() => onOpenLink(link)} />
          )}
          {id === expandedId && <PanelText>{text}</PanelText>}
        </View>
      ))}
    </PanelSection>
  );
}
