import { AUDIT_EVENT_TYPES, type AuditCategory } from '@lanyard/domain/records/auditEventTypes';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { spacing } from '../../../theme/spacing';

const CATEGORIES = Object.keys(AUDIT_EVENT_TYPES) as AuditCategory[];

interface CategoryChipsProps {
  value: AuditCategory | null;
  onChange: (category: AuditCategory | null) => void;
}

export function CategoryChips({ value, onChange }: CategoryChipsProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {[null, ...CATEGORIES].map((category) => (
        <ChoiceChip
          key={category ?? 'all'}
          label={category ? t(`records.log.categories.${category}`) : t('common.all')}
          selected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
