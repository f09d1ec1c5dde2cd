import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet, Switch, Text, View } from 'react-native';

import { panelColors } from './panelColors';

export function PanelSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View>
      <Text role="heading" style={styles.heading}>
        {title}
      </Text>
      <View style={styles.card}>{children}</View>
    </View>
  );
}

export function PanelButton(props: { label: string; description?: string; onPress(): void }) {
  return (
    <Pressable
      role="button"
      onPress={props.onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Text style={styles.label}>{props.label}</Text>
      {props.description ? <Text style={styles.description}>{props.description}</Text> : null}
    </Pressable>
  );
}

export function PanelSwitch(props: { label: string; isOn: boolean; onChange(isOn: boolean): void }) {
  return (
    <View style={[styles.row, styles.switchRow]}>
      <Text style={styles.label}>{props.label}</Text>
      <Switch aria-label={props.label} value={props.isOn} onValueChange={props.onChange} />
    </View>
  );
}

export function PanelText({ children, isError }: PropsWithChildren<{ isError?: boolean }>) {
  return (
    <Text selectable style={[styles.description, styles.paragraph, isError && styles.error]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: 6, fontSize: 13, fontWeight: '700', color: panelColors.mutedText },
  card: { overflow: 'hidden', borderRadius: 12, backgroundColor: panelColors.surface },
  row: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 14, paddingVertical: 6 },
  switchRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  pressed: { backgroundColor: panelColors.pressed },
  label: { fontSize: 15, fontWeight: '600', color: panelColors.text },
  description: { fontSize: 13, color: panelColors.mutedText },
  paragraph: { paddingHorizontal: 14, paddingVertical: 10 },
  error: { color: panelColors.error },
});
